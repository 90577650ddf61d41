/** Streams a download to disk. No token appears in an address, and no file passes through memory. */
import type { DownloadRequest } from '@halaqa/client';
import { LIMITS } from '@halaqa/contract';

const STALL_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 250;

/** The parts of the File System Access API that only Chromium-based browsers have. */
interface SaveFileHandle extends FileSystemFileHandle {
  remove(): Promise<void>;
}
declare global {
  interface Window {
    showSaveFilePicker?: (options: { suggestedName: string }) => Promise<SaveFileHandle>;
  }
}

/** The download cookie authorizes this request. */
function startManagedDownload({ url, fileName }: DownloadRequest): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** The browser commits the file only if the whole body arrives. */
async function streamToFile(request: DownloadRequest, file: SaveFileHandle): Promise<void> {
  const stall = new AbortController();
  const signal = AbortSignal.any([request.signal, stall.signal]);
  let receivedBytes = 0;
  let lastChunkAtMs = performance.now();
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      lastChunkAtMs = performance.now();
      controller.enqueue(chunk);
    },
  });
  const timer = setInterval(() => {
    request.onProgress(receivedBytes);
    if (performance.now() - lastChunkAtMs > STALL_TIMEOUT_MS) stall.abort();
  }, PROGRESS_INTERVAL_MS);

  try {
    const headers = { Authorization: `Bearer ${request.accessToken}` };
    const { ok, status, body } = await fetch(request.url, { headers, signal });
    if (!ok || !body) throw new Error(`Download failed with HTTP status ${status}`);
    await body.pipeThrough(byteCounter).pipeTo(await file.createWritable(), { signal });
  } catch (error) {
    // The picker has already created an empty file.
    await file.remove();
    throw error;
  } finally {
    clearInterval(timer);
  }
}

/**
 * A download larger than any single file asks where to save it, so that the app can show its
 * progress. Otherwise the browser's download manager shows progress, cancellation and failure.
 */
export async function downloadFile(request: DownloadRequest): Promise<void> {
  if (!window.showSaveFilePicker || request.sizeBytes <= LIMITS.maxFileBytes) {
    return startManagedDownload(request);
  }
  let file: SaveFileHandle;
  try {
    file = await window.showSaveFilePicker({ suggestedName: request.fileName });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    // The picker needs a recent press, which a download that waited for a connection lacks.
    if (!isDismissed) startManagedDownload(request);
    return;
  }
  await streamToFile(request, file);
}
