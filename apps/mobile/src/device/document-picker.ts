/** Picks files of any type. */
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { LocalFile } from '@halaqa/client';
import { moveToTemporaryFile } from './temporary-files';

/** A picked URI is short-lived and may lack a size, so the file is copied into the cache. */
async function importDocument({ uri, name, type }: DocumentPickerResponse): Promise<LocalFile> {
  // The library gives each call its own directory, so the fixed name cannot collide.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return {
    ...(await moveToTemporaryFile(copy.localUri)),
    fileName: name ?? 'file',
    mimeType: type ?? 'application/octet-stream',
  };
}

export async function pickDocuments({ multiple }: { multiple: boolean }): Promise<LocalFile[]> {
  try {
    const documents = await pick({ mode: 'import', allowMultiSelection: multiple });
    return await Promise.all(documents.map(importDocument));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}
