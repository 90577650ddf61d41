import { Duration } from 'luxon';

export function formatDuration(totalSec: number): string {
  const duration = Duration.fromObject({ seconds: Math.floor(totalSec) }, { locale: 'en' });
  return duration.toFormat(totalSec >= 3600 ? 'h:mm:ss' : 'm:ss');
}
