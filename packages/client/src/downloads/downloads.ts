/** Runs downloads outside the screens. A download waits until the server is reachable. */
import { isTransientError, toApiError } from '../api/api-errors';
import { selectIsOnline } from '../connection/connection-slice';
import type { AccountContext } from '../context';
import type { TokenManager } from '../session/token-manager';
import { downloadChanged, downloadEnded, type DownloadState } from './downloads-slice';

export interface DownloadTarget {
  url: string;
  roomId: string;
  fileName: string;
}

export interface Downloads {
  /** Resolves when the download has finished or was cancelled. Rejects with an `ApiError`. */
  start(target: DownloadTarget): Promise<void>;
  cancel(url: string): void;
}

export function createDownloads(context: AccountContext, tokenManager: TokenManager): Downloads {
  const { store, api, device } = context;
  const controllersByUrl = new Map<string, AbortController>();
  context.signal.addEventListener('abort', () =>
    controllersByUrl.forEach(controller => controller.abort())
  );

  function waitUntilOnline(signal: AbortSignal): Promise<void> {
    return new Promise(resolve => {
      const check = (): void => {
        if (!signal.aborted && !selectIsOnline(store.getState())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(check);
      signal.addEventListener('abort', check);
      check();
    });
  }

  async function runDownload(target: DownloadTarget, signal: AbortSignal): Promise<void> {
    const { url } = target;
    const reportState = (download: DownloadState): void => {
      if (!signal.aborted) store.dispatch(downloadChanged({ url, download }));
    };
    reportState({ status: 'waiting' });
    await waitUntilOnline(signal);
    if (signal.aborted) return;
    try {
      const sizeBytes = await api.fetchContentLength(url);
      const accessToken = await tokenManager.getAccessToken();
      const onProgress = (receivedBytes: number): void =>
        reportState({ status: 'running', receivedBytes, sizeBytes });
      onProgress(0);
      if (signal.aborted) return;
      await device.files.download({ ...target, accessToken, sizeBytes, signal, onProgress });
    } catch (cause) {
      if (signal.aborted) return;
      const error = toApiError(cause);
      if (!isTransientError(error) || selectIsOnline(store.getState())) throw error;
      await runDownload(target, signal);
    }
  }

  return {
    async start(target) {
      if (controllersByUrl.has(target.url)) return;
      const controller = new AbortController();
      controllersByUrl.set(target.url, controller);
      try {
        await runDownload(target, controller.signal);
      } finally {
        controllersByUrl.delete(target.url);
        store.dispatch(downloadEnded(target.url));
      }
    },
    cancel: url => controllersByUrl.get(url)?.abort(),
  };
}
