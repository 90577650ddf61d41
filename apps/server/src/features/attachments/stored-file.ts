/** An upload that is in the file store but has no row yet. */
import type { FileStore } from '../../storage/file-store';
import type { AttachmentRow } from './tables';

export type StoredFile = Pick<AttachmentRow, 'storageKey' | 'mimeType' | 'sizeBytes'> &
  Partial<Pick<AttachmentRow, 'thumbnailKey' | 'fileName' | 'width' | 'height'>>;

export async function deleteStoredFile(fileStore: FileStore, file: StoredFile): Promise<void> {
  await fileStore.delete(file.storageKey);
  if (file.thumbnailKey) await fileStore.delete(file.thumbnailKey);
}
