/** Downloads that end in the user's hands rather than in the media cache. */
import type { AccountContext } from '../context';
import type { DownloadRequest } from '../device';
import type { TokenManager } from '../session/token-manager';
import { createTransfers } from './transfers';

export type DownloadTarget = Pick<DownloadRequest, 'url' | 'roomId' | 'fileName' | 'mimeType'>;

export interface Downloads {
  /** Resolves when the download has finished or was cancelled. Rejects with an `ApiError`. */
  start(target: DownloadTarget): Promise<void>;
  cancel(url: string): void;
}

export function createDownloads(context: AccountContext, tokenManager: TokenManager): Downloads {
  const { api, device } = context;
  const transfers = createTransfers<void>(context);
  return {
    async start(target) {
      await transfers.run(target.url, async ({ signal, reportProgress }) => {
        const sizeBytes = await api.fetchContentLength(target.url);
        const accessToken = await tokenManager.getAccessToken();
        const onProgress = (receivedBytes: number): void =>
          reportProgress(receivedBytes, sizeBytes);
        onProgress(0);
        if (signal.aborted) return;
        await device.files.download({ ...target, accessToken, sizeBytes, signal, onProgress });
      });
    },
    cancel: transfers.cancel,
  };
}
