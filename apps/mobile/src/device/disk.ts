/** File system operations that several adapters share. */
import {
  downloadFile,
  exists,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import type { TransferRequest } from '@halaqa/client';

const STALL_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 250;

export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** iOS never settles the library's promise for a stopped or failed download that it could resume. */
function runDownloadJob(request: TransferRequest, path: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: request.url,
      toFile: path,
      headers: { Authorization: `Bearer ${request.accessToken}` },
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only after it has reported the beginning.
      begin: () => request.onProgress(0),
      progress: ({ bytesWritten }) => request.onProgress(bytesWritten),
      resumable: job => reject(new Error(`Download job ${job.jobId} was interrupted`)),
    });
    promise.then(resolve, reject);
    request.signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(new Error(`Download job ${jobId} was cancelled`));
    });
  });
}

export async function downloadToPath(request: TransferRequest, path: string): Promise<void> {
  if (request.signal.aborted) throw new Error('The download was cancelled before it started');
  const { statusCode } = await runDownloadJob(request, path);
  if (statusCode !== 200) throw new Error(`Download failed with HTTP status ${statusCode}`);
}
