/** Converts a picked wall-clock time into a deadline. */
import { DateTime } from 'luxon';

export interface WallClockTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/**
 * Returns the last millisecond of the picked minute in `timeZone`. A time that occurs twice
 * resolves to the later instant; one that does not occur moves forward by the clock change.
 */
export function resolveDeadline(time: WallClockTime, timeZone: string): Date {
  const candidates = DateTime.fromObject(time, { zone: timeZone }).getPossibleOffsets();
  return new Date(Math.max(...candidates.map(candidate => candidate.toMillis())) + 59_999);
}
