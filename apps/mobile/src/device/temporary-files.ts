/** Files that are needed only during this run of the app: picked, recorded or half downloaded. */
import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '@halaqa/client';
import { deleteIfPresent } from './disk';
import { convertPathToUri, convertUriToPath } from './file-uri';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;
const RUN_ID = createUuid();

/** Also deletes what earlier runs left behind. */
export async function createTemporaryPath(): Promise<string> {
  await mkdir(`${TEMPORARY_DIRECTORY}/${RUN_ID}`);
  const earlierRuns = (await readDir(TEMPORARY_DIRECTORY)).filter(({ name }) => name !== RUN_ID);
  await Promise.allSettled(earlierRuns.map(({ path }) => unlink(path)));
  return `${TEMPORARY_DIRECTORY}/${RUN_ID}/${createUuid()}`;
}

export async function describePath(path: string): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>> {
  return { uri: convertPathToUri(path), sizeBytes: (await stat(path)).size };
}

/** Takes over a file that a library wrote and would never delete. */
export async function moveToTemporaryFile(
  uri: string
): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>> {
  const path = await createTemporaryPath();
  await moveFile(convertUriToPath(uri), path);
  return describePath(path);
}

export function deleteTemporaryFiles(): Promise<void> {
  return deleteIfPresent(TEMPORARY_DIRECTORY);
}
