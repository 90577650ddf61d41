/** The outbox's private copies, and downloads that end in the share sheet. */
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { DeviceFiles, DownloadRequest } from '@halaqa/client';
import { buildSafeFileName } from '@halaqa/contract';
import { convertPathToUri, convertUriToPath } from './file-uri';

const STALL_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 250;
/** A copy is stored by id, because iOS moves the app's directories on every update. */
const COPY_URI_PREFIX = 'outbox:';
const OUTBOX_DIRECTORY = `${DocumentDirectoryPath}/outbox`;
/** On Android, react-native-share can hand other apps files from the cache directory only. */
const DOWNLOADS_DIRECTORY = `${CachesDirectoryPath}/downloads`;

function resolvePath(uri: string): string {
  if (!uri.startsWith(COPY_URI_PREFIX)) return convertUriToPath(uri);
  return `${OUTBOX_DIRECTORY}/${uri.slice(COPY_URI_PREFIX.length)}`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function downloadToPath(request: DownloadRequest, path: string): Promise<void> {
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
  });
  // iOS never settles the promise of a stopped download that it could resume.
  const cancellation = new Promise<never>((_resolve, reject) =>
    request.signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(new Error(`Download job ${jobId} was cancelled`));
    })
  );
  const { statusCode } = await Promise.race([promise, cancellation]);
  if (statusCode !== 200) throw new Error(`Download failed with HTTP status ${statusCode}`);
}

export const phoneFiles: DeviceFiles = {
  async storeCopy(file) {
    const uri = COPY_URI_PREFIX + createUuid();
    await mkdir(OUTBOX_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(resolvePath(file.uri), resolvePath(uri));
    return { ...file, uri };
  },
  deleteCopy: file => deleteIfPresent(resolvePath(file.uri)),
  async readUploadPart(file) {
    const path = resolvePath(file.uri);
    if (!(await exists(path))) throw new Error(`File ${file.uri} does not exist`);
    return { uri: convertPathToUri(path), name: 'file', type: file.mimeType };
  },
  async download(request) {
    const directory = `${DOWNLOADS_DIRECTORY}/${request.roomId}/${createUuid()}`;
    const path = `${directory}/${buildSafeFileName(request.fileName)}`;
    await mkdir(directory);
    try {
      await downloadToPath(request, path);
    } catch (error) {
      await deleteIfPresent(directory);
      throw error;
    }
    await Share.open({ url: convertPathToUri(path), failOnCancel: false });
  },
  deleteDownloads: (roomId = '') => deleteIfPresent(`${DOWNLOADS_DIRECTORY}/${roomId}`),
};
