/** Cached chat files. Each has its own directory, so that other apps see its real name. */
import { CachesDirectoryPath, exists, mkdir, moveFile, readDir } from '@dr.pogodin/react-native-fs';
import type { MediaStore } from '@halaqa/client';
import { buildSafeFileName } from '@halaqa/contract';
import { deleteIfPresent, downloadToPath } from './disk';
import { convertPathToUri } from './file-uri';
import { createTemporaryPath, deleteTemporaryFiles } from './temporary-files';

const MEDIA_DIRECTORY = `${CachesDirectoryPath}/media`;

function buildPath(key: string, fileName: string): string {
  return `${MEDIA_DIRECTORY}/${key}/${buildSafeFileName(fileName)}`;
}

export const phoneMediaStore: MediaStore = {
  async list() {
    await mkdir(MEDIA_DIRECTORY);
    const directories = await readDir(MEDIA_DIRECTORY);
    return directories.map(({ name, mtime }) => ({ key: name, storedAtMs: mtime?.getTime() ?? 0 }));
  },
  async find(key, fileName) {
    const path = buildPath(key, fileName);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },
  async download(key, request) {
    const path = buildPath(key, request.fileName);
    const partialPath = await createTemporaryPath();
    try {
      await downloadToPath(request, partialPath);
      await mkdir(`${MEDIA_DIRECTORY}/${key}`);
      await moveFile(partialPath, path);
      return convertPathToUri(path);
    } catch (error) {
      await deleteIfPresent(partialPath);
      throw error;
    }
  },
  delete: key => deleteIfPresent(`${MEDIA_DIRECTORY}/${key}`),
  async clear() {
    await deleteIfPresent(MEDIA_DIRECTORY);
    await deleteTemporaryFiles();
  },
};
