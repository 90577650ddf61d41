/** react-native-fs on a real temporary directory, for the tests of the phone's adapters. */
import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, vi } from 'vitest';

export const CachesDirectoryPath = mkdtempSync(join(tmpdir(), 'halaqa-cache-'));
export const DocumentDirectoryPath = mkdtempSync(join(tmpdir(), 'halaqa-documents-'));
afterAll(() => Promise.all([unlink(CachesDirectoryPath), unlink(DocumentDirectoryPath)]));

export const { copyFile, stat, rename: moveFile } = fs;
export const downloadFile = vi.fn();
export const stopDownload = vi.fn();
export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => fs.mkdir(path, { recursive: true });
export const unlink = (path: string) => fs.rm(path, { recursive: true });

export async function readDir(directory: string) {
  const names = await fs.readdir(directory);
  return Promise.all(
    names.map(async name => {
      const path = join(directory, name);
      return { name, path, mtime: (await stat(path)).mtime };
    })
  );
}

/** Writes a file as a native library would, and resolves with its URI. */
export async function writeCacheFile(name: string, content: string) {
  await fs.writeFile(join(CachesDirectoryPath, name), content);
  return pathToFileURL(join(CachesDirectoryPath, name)).href;
}

export async function listCacheFiles() {
  const entries = await fs.readdir(CachesDirectoryPath, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(({ name }) => name);
}
