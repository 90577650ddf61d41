/** Runs transfers outside the screens: one per URL, each once the server is reachable. */
import { isTransientError, toApiError } from '../api/api-errors';
import { selectIsOnline } from '../connection/connection-slice';
import type { AccountContext } from '../context';
import { downloadChanged, downloadEnded, type DownloadState } from './downloads-slice';

export interface TransferControls {
  signal: AbortSignal;
  reportProgress: (receivedBytes: number, sizeBytes: number) => void;
}

type Transfer<Result> = (controls: TransferControls) => Promise<Result>;

export interface Transfers<Result> {
  /** Joins a running transfer of `url`. Resolves with null if cancelled; rejects with an `ApiError`. */
  run(url: string, transfer: Transfer<Result>): Promise<Result | null>;
  cancel: (url: string) => void;
}

export function createTransfers<Result>(context: AccountContext): Transfers<Result> {
  const { store } = context;
  const runsByUrl = new Map<
    string,
    { controller: AbortController; result: Promise<Result | null> }
  >();
  context.signal.addEventListener('abort', () => runsByUrl.forEach(run => run.controller.abort()));

  function waitUntilOnline(signal: AbortSignal): Promise<void> {
    return new Promise(resolve => {
      const checkWaitCondition = (): void => {
        if (!signal.aborted && !selectIsOnline(store.getState())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(checkWaitCondition);
      signal.addEventListener('abort', checkWaitCondition);
      checkWaitCondition();
    });
  }

  async function runWhenOnline(
    url: string,
    transfer: Transfer<Result>,
    signal: AbortSignal
  ): Promise<Result | null> {
    const reportState = (download: DownloadState): void => {
      if (!signal.aborted) store.dispatch(downloadChanged({ url, download }));
    };
    reportState({ status: 'waiting' });
    await waitUntilOnline(signal);
    if (signal.aborted) return null;
    try {
      return await transfer({
        signal,
        reportProgress: (receivedBytes, sizeBytes) =>
          reportState({ status: 'running', receivedBytes, sizeBytes }),
      });
    } catch (cause) {
      if (signal.aborted) return null;
      const error = toApiError(cause);
      if (!isTransientError(error) || selectIsOnline(store.getState())) throw error;
      return runWhenOnline(url, transfer, signal);
    }
  }

  function endRun(url: string): void {
    if (runsByUrl.delete(url)) store.dispatch(downloadEnded(url));
  }

  return {
    run(url, transfer) {
      if (context.signal.aborted) return Promise.resolve(null);
      const running = runsByUrl.get(url);
      if (running) return running.result;
      const controller = new AbortController();
      const result = runWhenOnline(url, transfer, controller.signal).finally(() => {
        // After a cancellation, `url` may already belong to a newer run.
        if (!controller.signal.aborted) endRun(url);
      });
      runsByUrl.set(url, { controller, result });
      return result;
    },
    cancel(url) {
      runsByUrl.get(url)?.controller.abort();
      endRun(url);
    },
  };
}
