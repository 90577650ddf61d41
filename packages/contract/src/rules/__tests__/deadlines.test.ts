import { describe, expect, it } from 'vitest';
import { resolveDeadline } from '../deadlines';

describe('resolveDeadline', () => {
  it('ends with the picked minute', () => {
    const time = { year: 2027, month: 3, day: 10, hour: 23, minute: 59 };
    expect(resolveDeadline(time, 'Asia/Riyadh').toISOString()).toBe('2027-03-10T20:59:59.999Z');
  });

  it('takes the later instant of a time that occurs twice', () => {
    const time = { year: 2027, month: 10, day: 28, hour: 23, minute: 59 };
    expect(resolveDeadline(time, 'Africa/Cairo')).toEqual(
      new Date('2027-10-28T23:59:59.999+02:00')
    );
  });

  it('moves a time that never occurs forward by the clock change', () => {
    const time = { year: 2027, month: 4, day: 30, hour: 0, minute: 30 };
    expect(resolveDeadline(time, 'Africa/Cairo')).toEqual(
      new Date('2027-04-30T01:30:59.999+03:00')
    );
  });
});
