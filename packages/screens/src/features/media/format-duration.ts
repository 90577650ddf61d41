const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Returns `m:ss`, or `h:mm:ss` from an hour up. */
export function formatDuration(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(Math.floor(totalSec) % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
