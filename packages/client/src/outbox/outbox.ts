/** Queues messages and submissions: stored first, then sent, then retried under the same id. */
import { v4 as createUuid } from 'uuid';
import { ApiError, createInvalidInputError, LIMITS, type UploadPurpose } from '@halaqa/contract';
import { isTransientError } from '../api/api-errors';
import { selectIsOnline } from '../connection/connection-slice';
import type { AccountContext } from '../context';
import type { LocalFile } from '../device';
import type { RoomSync } from '../rooms/room-sync';
import { createMutex } from '../storage/locks';
import type { MessageEntry, OutboxFile, SubmissionEntry } from './outbox-entry';
import { createOutboxRepository } from './outbox-repository';
import { startOutboxSender } from './outbox-sender';

type MessageFields = Pick<MessageEntry, 'roomId' | 'type' | 'text' | 'replyToId'>;
type SubmissionFields = Pick<SubmissionEntry, 'roomId' | 'assignmentId' | 'keptAttachmentIds'>;
type EntryFields =
  (MessageFields & { kind: 'message' }) | (SubmissionFields & { kind: 'submission' });

/** The `queue` methods resolve once the entry is durable. If they reject, nothing was queued. */
export interface Outbox {
  queueMessage(message: MessageFields, file?: LocalFile): Promise<void>;
  queueSubmission(submission: SubmissionFields, files: LocalFile[]): Promise<void>;
  /** Retries the entry with all its failed files. */
  retry(clientId: string): Promise<void>;
  /** Retries one failed file. The entry is sent once all its files are uploaded. */
  retryFile(clientId: string, file: OutboxFile): Promise<void>;
  /** Drops a failed file from its entry, which is then sent without it. */
  removeFailedFile(clientId: string, file: OutboxFile): Promise<void>;
  /** Also cancels a running upload. */
  discard(clientId: string): Promise<void>;
  discardAll(): Promise<void>;
}

/** Returns the refusal that the server would give the file, or null if it can be uploaded. */
export function findFileError({ sizeBytes }: LocalFile): ApiError | null {
  if (sizeBytes > LIMITS.maxFileBytes) return new ApiError('too_large');
  return sizeBytes === 0 ? createInvalidInputError({ file: { reason: 'empty_file' } }) : null;
}

function hasTransientError({ error }: OutboxFile): boolean {
  return error !== undefined && isTransientError(new ApiError(error.code));
}

export async function openOutbox(context: AccountContext, rooms: RoomSync): Promise<Outbox> {
  const { store, device } = context;
  const repository = createOutboxRepository(context);
  await repository.restore();
  startOutboxSender({ ...context, repository, rooms });
  // A tab may have closed between storing an entry and announcing it.
  if (device.tabs) context.connection.on('connect', () => void repository.restore());
  const runAddition = createMutex();

  async function addEntry(
    fields: EntryFields,
    files: LocalFile[],
    purpose: UploadPurpose
  ): Promise<void> {
    const copies: LocalFile[] = [];
    try {
      for (const file of files) {
        const error = findFileError(file);
        if (error) throw error;
        copies.push(await device.files.storeCopy(file));
      }
      const lastPosition = repository.list().at(-1)?.position ?? 0;
      await repository.add({
        ...fields,
        formatVersion: 1,
        clientId: createUuid(),
        position: Math.max(lastPosition + 1, Date.now()),
        queuedAt: new Date().toISOString(),
        queuedOffline: !selectIsOnline(store.getState()),
        files: copies.map(copy => ({ ...copy, purpose })),
      });
    } catch (error) {
      await Promise.allSettled(copies.map(copy => device.files.deleteCopy(copy)));
      throw error;
    }
  }

  /** Additions run one after another, so a text cannot pass a file that is still being copied. */
  function queueEntry(
    fields: EntryFields,
    files: LocalFile[],
    purpose: UploadPurpose
  ): Promise<void> {
    return runAddition(() => addEntry(fields, files, purpose));
  }

  function clearErrors(clientId: string, isRetried: (file: OutboxFile) => boolean): Promise<void> {
    return repository.update(clientId, entry => ({
      ...entry,
      error: undefined,
      files: entry.files.map(file => (isRetried(file) ? { ...file, error: undefined } : file)),
    }));
  }

  async function removeFailedFile(clientId: string, file: OutboxFile): Promise<void> {
    await repository.update(clientId, entry => ({
      ...entry,
      error: undefined,
      files: entry.files.filter(({ uri }) => uri !== file.uri),
    }));
    await device.files.deleteCopy(file);
  }

  // Work has a deadline, so a new connection resumes it without waiting for the user.
  context.connection.on('connect', () => {
    for (const { kind, clientId, files } of repository.list()) {
      const isResumable = kind === 'submission' && files.some(hasTransientError);
      if (isResumable) void clearErrors(clientId, hasTransientError);
    }
  });

  async function discardEntry(clientId: string): Promise<void> {
    const entry = repository.find(clientId);
    if (entry) await repository.remove(entry);
  }

  return {
    queueMessage(message, file) {
      const isImage = message.type === 'image' || message.type === 'gif';
      const files = file ? [file] : [];
      return queueEntry({ ...message, kind: 'message' }, files, isImage ? 'chat_image' : 'file');
    },
    queueSubmission: (submission, files) =>
      queueEntry({ ...submission, kind: 'submission' }, files, 'file'),
    retry: clientId => clearErrors(clientId, () => true),
    retryFile: (clientId, { uri }) => clearErrors(clientId, file => file.uri === uri),
    removeFailedFile,
    discard: discardEntry,
    async discardAll() {
      await repository.restore();
      await Promise.all(repository.list().map(entry => discardEntry(entry.clientId)));
      await context.storage.removeAll('outbox');
    },
  };
}
