/** Formats times and sizes in the interface language and the device's time zone. */
import { DateTime } from 'luxon';
import { normalizeDigits, type Language } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { useLanguage } from './language';

const KILOBYTE = 2 ** 10;
const MEGABYTE = 2 ** 20;
const GIGABYTE = 2 ** 30;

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

function countDaysFromToday(time: DateTime): number {
  return Math.round(time.startOf('day').diff(DateTime.now().startOf('day'), 'days').days);
}

/** Uses ASCII digits, as counts, codes and file names do. Hermes on iOS ignores `numberingSystem`. */
function formatLocalized(time: DateTime, options: Intl.DateTimeFormatOptions): string {
  return normalizeDigits(time.toLocaleString(options));
}

function createFormatters(language: Language): Formatters {
  const t = getTranslator(language);
  const locale = { locale: language, numberingSystem: 'latn', outputCalendar: 'gregory' } as const;
  const parseInstant = (instant: string): DateTime => DateTime.fromISO(instant, locale);

  const formatTime = (instant: string): string =>
    formatLocalized(parseInstant(instant), DateTime.TIME_SIMPLE);

  function formatDate(instant: string): string {
    const time = parseInstant(instant);
    const isThisYear = time.year === DateTime.now().year;
    const detail = isThisYear ? ({ weekday: 'short' } as const) : ({ year: 'numeric' } as const);
    return formatLocalized(time, { day: 'numeric', month: 'short', ...detail });
  }

  function formatDay(instant: string): string {
    const dayCount = countDaysFromToday(parseInstant(instant));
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
      const time = parseInstant(instant);
      const zone = time.offset === 0 ? 'GMT' : `GMT${time.toFormat('Z')}`;
      const parts = { day: formatDate(instant), time: formatTime(instant) };
      return t('time.withZone', { time: t('time.dayAndTime', parts), zone });
    },
    formatRecency: instant =>
      countDaysFromToday(parseInstant(instant)) === 0 ? formatTime(instant) : formatDay(instant),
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
