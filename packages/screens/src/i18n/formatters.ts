/** Formats times and sizes in the interface language and the device's time zone. */
import { normalizeDigits, type Language } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { useLanguage } from './language';

const KILOBYTE = 2 ** 10;
const MEGABYTE = 2 ** 20;
const GIGABYTE = 2 ** 30;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const NO_BREAK_SPACE = '\u00A0';

export interface Formatters {
  formatTime: (instant: string) => string;
  formatDate: (instant: string) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay: (instant: string) => string;
  formatDateTime: (instant: string) => string;
  /** Includes the time zone. Never says "Tomorrow", which a wrong device clock would falsify. */
  formatDeadline: (instant: string) => string;
  /** The shortest form that is clear in a list: the time today, otherwise the day. */
  formatRecency: (instant: string) => string;
  formatBytes: (sizeBytes: number) => string;
}

/** Returns the date whose UTC fields are those of the device's clock at `instant`. */
function toWallClock(instant: string | number): Date {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** Counts the device's calendar days since 1970. */
export function getDayNumber(instant: string | number): number {
  return Math.floor(toWallClock(instant).getTime() / DAY_MS);
}

function countDaysFromToday(instant: string): number {
  return getDayNumber(instant) - getDayNumber(Date.now());
}

function formatZone(instant: string): string {
  const offsetMin = -new Date(instant).getTimezoneOffset();
  if (offsetMin === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return `GMT${offsetMin > 0 ? '+' : '-'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** An `Intl.DateTimeFormat` is slow to build. In UTC it outlasts a change of the device's zone. */
function createDateFormat(
  language: Language,
  options: Intl.DateTimeFormatOptions
): (instant: string) => string {
  // One digit script throughout, so that times match counts, codes and file names.
  const locale = `${language}-u-ca-gregory-nu-latn`;
  const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  // Hermes on iOS ignores the locale's numbering system.
  return instant => normalizeDigits(format.format(toWallClock(instant)));
}

function createFormatters(language: Language): Formatters {
  const t = getTranslator(language);
  const formatClock = createDateFormat(language, { hour: 'numeric', minute: 'numeric' });
  const formatTime = (instant: string): string => formatClock(instant).replace(' ', NO_BREAK_SPACE);
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const formatWithWeekday = createDateFormat(language, { ...dayAndMonth, weekday: 'short' });
  const formatWithYear = createDateFormat(language, { ...dayAndMonth, year: 'numeric' });

  function formatDate(instant: string): string {
    const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
    return isThisYear ? formatWithWeekday(instant) : formatWithYear(instant);
  }

  function formatDay(instant: string): string {
    const dayCount = countDaysFromToday(instant);
    if (dayCount === 0) return t('time.today');
    if (dayCount === 1) return t('time.tomorrow');
    return dayCount === -1 ? t('time.yesterday') : formatDate(instant);
  }

  const formatDateTime = (instant: string): string =>
    t('time.dayAndTime', { day: formatDay(instant), time: formatTime(instant) });

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatDeadline(instant) {
      const zone = formatZone(instant);
      const parts = { day: formatDate(instant), time: formatTime(instant) };
      return t('time.withZone', { time: t('time.dayAndTime', parts), zone });
    },
    formatRecency: instant =>
      countDaysFromToday(instant) === 0 ? formatTime(instant) : formatDay(instant),
    formatBytes(sizeBytes) {
      // Rounded up, so that a file just over a limit never reads as equal to it.
      const roundUp = (unit: number): number => Math.ceil((sizeBytes / unit) * 10) / 10;
      if (sizeBytes >= GIGABYTE) return t('size.gigabytes', { value: roundUp(GIGABYTE) });
      if (sizeBytes >= MEGABYTE) return t('size.megabytes', { value: roundUp(MEGABYTE) });
      return t('size.kilobytes', { value: Math.ceil(sizeBytes / KILOBYTE) });
    },
  };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}

export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}
