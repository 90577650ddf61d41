/** A task that brings some state up to date: one run at a time, retried while online. */
import { isTransientError } from '../api/api-errors';
import type { AccountContext } from '../context';
import { waitBeforeRetry } from './backoff';
import { selectIsOnline } from './connection-slice';

export interface SyncTask {
  /** Starts a run, or schedules one more after the current run. Rejects if that run fails. */
  run(): Promise<void>;
  /** The same for callers that leave failures to the automatic retry, whose backoff it respects. */
  trigger(): void;
  /** The current run, or null while idle. */
  getCurrentRun(): Promise<void> | null;
}

export function createSyncTask(
  { store, connection, signal }: AccountContext,
  synchronize: () => Promise<void>
): SyncTask {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isRetryScheduled = false;
  let failureCount = 0;

  async function retryLater(error: unknown): Promise<void> {
    if (isRetryScheduled) return;
    isRetryScheduled = true;
    await waitBeforeRetry({ connection, signal, error, failureCount });
    isRetryScheduled = false;
    // While offline the next `connect` event triggers the task.
    if (selectIsOnline(store.getState())) triggerRun();
  }

  async function runUntilCurrent(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await synchronize();
        failureCount = 0;
      }
    } catch (error) {
      failureCount += 1;
      if (isRequested || isTransientError(error)) void retryLater(error);
      throw error;
    } finally {
      currentRun = null;
    }
  }

  function requestRun(): Promise<void> {
    isRequested = true;
    return (currentRun ??= runUntilCurrent());
  }

  function triggerRun(): void {
    const isBackingOff = isRetryScheduled && failureCount > 0;
    if (!isBackingOff) requestRun().catch(() => undefined);
  }

  return { run: requestRun, trigger: triggerRun, getCurrentRun: () => currentRun };
}
