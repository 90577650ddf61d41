/** A task that brings some state up to date: one run at a time, retried while online. */
import { isTransientError } from '../api/api-errors';
import type { AccountContext } from '../context';
import { computeBackoffMs, waitForDelay } from './backoff';
import { selectIsOnline } from './connection-slice';

export interface SyncTask {
  /** Starts a run, or schedules one more after the current run. Rejects if that run fails. */
  run(): Promise<void>;
  /** The same for callers that leave failures to the automatic retry. */
  trigger(): void;
  /** The current run, or null while idle. */
  getCurrentRun(): Promise<void> | null;
}

export function createSyncTask(
  { store, signal }: AccountContext,
  synchronize: () => Promise<void>
): SyncTask {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isRetryScheduled = false;
  let failureCount = 0;

  async function retryLater(): Promise<void> {
    if (isRetryScheduled) return;
    isRetryScheduled = true;
    await waitForDelay(computeBackoffMs(++failureCount), signal);
    isRetryScheduled = false;
    // While offline the next `connect` event triggers the task.
    if (selectIsOnline(store.getState())) trigger();
  }

  async function runUntilCurrent(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await synchronize();
      }
      failureCount = 0;
    } catch (error) {
      if (isTransientError(error)) void retryLater();
      throw error;
    } finally {
      currentRun = null;
    }
  }

  function run(): Promise<void> {
    isRequested = true;
    return (currentRun ??= runUntilCurrent());
  }

  function trigger(): void {
    run().catch(() => undefined);
  }

  return { run, trigger, getCurrentRun: () => currentRun };
}
