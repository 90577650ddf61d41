import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { getFormatters } from '../formatters';

const TIME_ZONES = ['Asia/Riyadh', 'Africa/Cairo', 'America/St_Johns', 'Asia/Kathmandu'];
const dates = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

describe.each(['ar', 'en'])('formatDeadline in %s', language => {
  it.each(TIME_ZONES)('gives the time and offset of a device that has moved to %s', zone => {
    vi.stubEnv('TZ', zone);
    const property = fc.property(dates, date => {
      const expected = DateTime.fromJSDate(date, { zone }).reconfigure({
        locale: language,
        numberingSystem: 'latn',
      });
      const text = getFormatters(language).formatDeadline(date.toISOString());
      expect(text).toContain(expected.toLocaleString(DateTime.TIME_SIMPLE).replace(' ', '\u00A0'));
      expect(text).toContain(`GMT${expected.toFormat('Z')}`);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('formatTime', () => {
  it('gives ASCII digits on an engine that ignores the numbering system', () => {
    vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => '١١:٥٩ م');
    expect(getFormatters('ar').formatTime('2030-01-15T23:59:00Z')).toBe('11:59\u00A0م');
  });
});

describe('formatDay', () => {
  it("changes the day at the device's midnight", () => {
    vi.stubEnv('TZ', 'Asia/Riyadh');
    vi.setSystemTime('2030-03-10T00:30:00+03:00');
    const { formatDay } = getFormatters('en');
    expect(formatDay('2030-03-09T23:59:59+03:00')).toBe('Yesterday');
    expect(formatDay('2030-03-10T23:59:59+03:00')).toBe('Today');
    expect(formatDay('2030-03-11T00:00:00+03:00')).toBe('Tomorrow');
  });
});
