/** Stores files in a directory. A file appears under its key only when complete and flushed. */
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

const READ_CHUNK_BYTES = 2 ** 18;
const TEMPORARY_SUFFIX = '.partial';

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot open a directory for flushing; NTFS journals the rename itself.
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function openDiskFileStore(rootDirectory: string): Promise<FileStore> {
  await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
  const resolvePath = (key: string): string => join(rootDirectory, key.slice(0, 2), key);

  return {
    async write(key, content) {
      const path = resolvePath(key);
      const temporaryPath = path + TEMPORARY_SUFFIX;
      if (await mkdir(dirname(path), { recursive: true })) await syncDirectory(rootDirectory);
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, path);
        await syncDirectory(dirname(path));
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },
    async read(key, range) {
      const handle = await open(resolvePath(key));
      return handle.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
    },
    async getSize(key) {
      try {
        return (await stat(resolvePath(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async delete(key) {
      await rm(resolvePath(key), { force: true });
      await rm(resolvePath(key) + TEMPORARY_SUFFIX, { force: true });
    },
  };
}
