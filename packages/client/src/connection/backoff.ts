/** Exponential backoff with jitter, which spreads a whole class's retries after an outage. */

const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.25 + 0.75 * Math.random());
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finish);
  });
}
