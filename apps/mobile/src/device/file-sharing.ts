/** Hands a file to the system's viewer, file manager or share sheet. */
import { errorCodes as pickerErrorCodes, saveDocuments } from '@react-native-documents/picker';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { buildSafeFileName } from '@halaqa/contract';
import type { CachedFile } from '@halaqa/screens';

export async function saveFile({ uri, fileName, mimeType }: CachedFile): Promise<void> {
  try {
    // Without `copy`, iOS moves the file out of the cache.
    const [saved] = await saveDocuments({
      sourceUris: [uri],
      fileName: buildSafeFileName(fileName),
      mimeType,
      copy: true,
    });
    if (saved.error) throw new Error(`saveDocuments failed: ${saved.error}`);
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== pickerErrorCodes.OPERATION_CANCELED) throw error;
  }
}

export async function shareFile({ uri }: Pick<CachedFile, 'uri'>): Promise<void> {
  await Share.open({ url: uri, failOnCancel: false });
}

/** A file that no installed app can show goes to the share sheet, which can save it. */
export async function openFile({ uri, mimeType }: Omit<CachedFile, 'fileName'>): Promise<void> {
  try {
    await viewDocument({ uri, mimeType });
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    await shareFile({ uri });
  }
}
