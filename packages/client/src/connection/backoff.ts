/** Exponential backoff with jitter, which spreads a whole class's retries after an outage. */
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { toApiError } from '../api/api-errors';
import type { Connection } from './connection';

const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.25 + 0.75 * Math.random());
}

/** A retry waits longer: giving up would forfeit its position in an overloaded server's backlog. */
export function getConnectTimeoutMs(failureCount: number): number {
  return failureCount === 0 ? REQUEST_TIMEOUT_MS : 2 * REQUEST_TIMEOUT_MS;
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const endDelay = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const timer = setTimeout(endDelay, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', endDelay);
  });
}

interface RetryOptions {
  connection: Connection;
  signal: AbortSignal;
  error: unknown;
  failureCount: number;
}

/** Waits as long as the server asked, or else for the backoff. A new connection ends the wait. */
export async function waitBeforeRetry(options: RetryOptions): Promise<void> {
  const { connection, signal, error, failureCount } = options;
  if (signal.aborted) return;
  const { retryAfterSec } = toApiError(error);
  const delayMs = retryAfterSec ? retryAfterSec * 1000 : computeBackoffMs(failureCount);
  const wait = new AbortController();
  const endWait = (): void => wait.abort();
  const stopListening = connection.on('connect', endWait);
  signal.addEventListener('abort', endWait);
  await waitForDelay(delayMs, wait.signal);
  signal.removeEventListener('abort', endWait);
  stopListening();
}
