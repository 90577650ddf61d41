/** Downloads one file into the media store. It times out only when it makes no progress. */
import { REQUEST_TIMEOUT_MS } from '../api/api';
import type { AccountContext } from '../context';
import type { TransferControls } from '../downloads/transfers';
import { buildMediaKey, buildMediaUrl, type MediaFile } from './media-file';

const STALL_TIMEOUT_MS = 60_000;

/** Resolves with the stored file's URI, or with null if `signal` was aborted beforehand. */
export async function downloadMedia(
  { api, device }: AccountContext,
  file: MediaFile,
  accessToken: string,
  { signal, reportProgress }: TransferControls
): Promise<string | null> {
  if (signal.aborted) return null;
  const { fileName, sizeBytes } = file.attachment;
  const url = buildMediaUrl(api, file);
  const transfer = new AbortController();
  const abortTransfer = (): void => transfer.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);

  function handleProgress(receivedBytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    if (file.variant === 'original') reportProgress(receivedBytes, sizeBytes);
  }

  reportProgress(0, sizeBytes);
  try {
    const request = {
      url,
      accessToken,
      fileName,
      signal: transfer.signal,
      onProgress: handleProgress,
    };
    return await device.mediaStore.download(buildMediaKey(file), request);
  } catch (error) {
    // The platform reports only that it failed. This call throws the server's reason, if any.
    if (!transfer.signal.aborted) await api.fetchContentLength(url);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
