/** Streams an upload into the file store and records it. */
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { LIMITS, parseInput, UploadFieldsSchema, type Attachment } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { presentAttachment } from './attachment-queries';
import { replaceWithChatImage } from './chat-image';
import { resolveMimeType, SIGNATURE_BYTES } from './media-types';
import { readMultipartUpload, type MultipartUpload } from './multipart';
import type { StoredFile } from './stored-file';
import { attachments } from './tables';

async function storeUnchanged(
  context: ServerContext,
  upload: MultipartUpload
): Promise<StoredFile> {
  const signatureChunks: Buffer[] = [];
  let sizeBytes = 0;
  async function* measureContent(): AsyncGenerator<Buffer> {
    for await (const chunk of upload.content) {
      if (sizeBytes < SIGNATURE_BYTES) signatureChunks.push(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  const storageKey = randomUUID();
  await context.fileStore.write(storageKey, measureContent());
  const mimeType = await resolveMimeType(Buffer.concat(signatureChunks), upload.declaredMimeType);
  return { storageKey, mimeType, sizeBytes };
}

export async function receiveUpload(
  context: ServerContext,
  ownerId: string,
  request: IncomingMessage
): Promise<Attachment> {
  const uploadStartedAt = context.clock.now();
  const declaredBytes = Number(request.headers['content-length'] ?? Infinity);
  const chargedBytes = Math.min(declaredBytes, LIMITS.maxFileBytes);
  await context.rateLimits.consume('uploadBytesPerUser', ownerId, chargedBytes);

  const upload = await readMultipartUpload(request);
  const fields = parseInput(UploadFieldsSchema, {
    fileName: upload.partFileName,
    ...upload.fields,
  });
  const original = await storeUnchanged(context, upload);
  const isChatImage = fields.purpose === 'chat_image';
  const file = isChatImage ? await replaceWithChatImage(context.fileStore, original) : original;
  // An insert that throws may still have committed, so the file is left to the write journal.
  const values = { ...fields, ...file, ownerId, uploadStartedAt };
  return presentAttachment(
    takeSingleRow(await context.db.insert(attachments).values(values).returning())
  );
}
