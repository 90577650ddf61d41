import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Renders the component periodically, for what depends on whether a deadline has passed. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
