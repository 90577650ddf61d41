/** Replaces a stored upload with the image that classmates may see, and its thumbnail. */
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import createLimiter from 'p-limit';
import { createInvalidInputError } from '@halaqa/contract';
import type { FileStore } from '../../storage/file-store';
import { convertImage } from './image-conversion';
import { deleteStoredFile, type StoredFile } from './stored-file';

/**
 * A conversion takes two of libuv's four threads, which also serve file reads and password hashes.
 * Uploads wait for their turn in the file store, not in memory.
 */
const limitConversions = createLimiter(1);

export async function replaceWithChatImage(
  fileStore: FileStore,
  original: StoredFile
): Promise<StoredFile> {
  const { content, thumbnail, ...description } = await limitConversions(async () => {
    const bytes = await readBuffer(await fileStore.read(original.storageKey));
    return convertImage(bytes, original.mimeType).catch(() => {
      throw createInvalidInputError({ file: { reason: 'invalid_image' } });
    });
  }).finally(() => deleteStoredFile(fileStore, original));

  const keys = { storageKey: randomUUID(), thumbnailKey: randomUUID() };
  const image = { ...description, ...keys, sizeBytes: content.length };
  try {
    await fileStore.write(keys.storageKey, Readable.from(content));
    await fileStore.write(keys.thumbnailKey, Readable.from(thumbnail));
    return image;
  } catch (error) {
    await deleteStoredFile(fileStore, image);
    throw error;
  }
}
