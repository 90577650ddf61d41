import { selectClockOffsetMs } from '@halaqa/client';
import { useAccountSelector } from '../../app/contexts';
import { useCurrentTime } from '../../hooks/use-current-time';

/** The current time by the server's clock, so that a wrong device clock misleads nobody. */
export function useServerTime(): Date {
  return new Date(useCurrentTime().getTime() + useAccountSelector(selectClockOffsetMs));
}
