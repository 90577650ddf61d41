/** The outbox's private copies, and downloads that end in a viewer or the share sheet. */
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { DeviceFiles } from '@halaqa/client';
import { buildSafeFileName } from '@halaqa/contract';
import { deleteIfPresent, downloadToPath } from './disk';
import { openFile, shareFile } from './file-sharing';
import { convertPathToUri, convertUriToPath } from './file-uri';

/** A copy is stored by id, because iOS moves the app's directories on every update. */
const COPY_URI_PREFIX = 'outbox:';
const OUTBOX_DIRECTORY = `${DocumentDirectoryPath}/outbox`;
/** On Android, react-native-share can hand other apps files from the cache directory only. */
const DOWNLOADS_DIRECTORY = `${CachesDirectoryPath}/downloads`;

function resolvePath(uri: string): string {
  if (!uri.startsWith(COPY_URI_PREFIX)) return convertUriToPath(uri);
  return `${OUTBOX_DIRECTORY}/${uri.slice(COPY_URI_PREFIX.length)}`;
}

export const phoneFiles: DeviceFiles = {
  async storeCopy(file) {
    const uri = COPY_URI_PREFIX + createUuid();
    await mkdir(OUTBOX_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(resolvePath(file.uri), resolvePath(uri));
    return { ...file, uri };
  },
  deleteCopy: file => deleteIfPresent(resolvePath(file.uri)),
  resolveCopyUri: uri => Promise.resolve(convertPathToUri(resolvePath(uri))),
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
    const uri = convertPathToUri(path);
    const { mimeType } = request;
    await (mimeType ? openFile({ uri, mimeType }) : shareFile({ uri }));
  },
  deleteDownloads: (roomId = '') => deleteIfPresent(`${DOWNLOADS_DIRECTORY}/${roomId}`),
};
