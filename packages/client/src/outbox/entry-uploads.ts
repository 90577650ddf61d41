/** Uploads an entry's files one at a time. A file that fails does not block the others. */
import { ApiError } from '@halaqa/contract';
import { toApiError } from '../api/api-errors';
import { uploadFile } from '../api/upload';
import type { AccountContext } from '../context';
import { selectUnavailableReason } from '../rooms/room-selectors';
import { isUploadPending, replaceFile, type OutboxEntry, type OutboxFile } from './outbox-entry';
import type { OutboxRepository } from './outbox-repository';
import { outboxActions } from './outbox-slice';
import type { UploadFailures } from './upload-failures';

export interface UploadContext extends AccountContext {
  repository: OutboxRepository;
}

export interface DeliveryAttempt {
  signal: AbortSignal;
  uploadFailures: UploadFailures;
  /** Called when a file has been uploaded, or has failed. */
  onUploadSettled(): void;
}

/** Returns `file` with its `attachmentId`, or with its final `error`. */
async function attemptUpload(
  { store, api, device }: UploadContext,
  file: OutboxFile,
  attempt: DeliveryAttempt
): Promise<OutboxFile> {
  const { uri, purpose } = file;
  store.dispatch(outboxActions.uploadProgressed({ uri, fraction: 0 }));
  try {
    const attachment = await uploadFile(api, device.files, file, {
      purpose,
      signal: attempt.signal,
      onProgress: fraction => store.dispatch(outboxActions.uploadProgressed({ uri, fraction })),
    });
    return { ...file, attachmentId: attachment.id };
  } catch (cause) {
    const error = toApiError(cause);
    if (attempt.signal.aborted || !(await attempt.uploadFailures.recordFailure(file, error)))
      throw error;
    return { ...file, error: error.toPayload() };
  }
}

/** Resolves once every file is uploaded or failed, including files that are retried meanwhile. */
export async function uploadPendingFiles(
  context: UploadContext,
  { clientId, roomId }: OutboxEntry,
  attempt: DeliveryAttempt
): Promise<void> {
  const { store, repository } = context;
  const { getCount } = attempt.uploadFailures;
  // A file that has just failed or stalled waits until the others have had their attempt.
  const findPendingFile = (): OutboxFile | undefined =>
    repository
      .find(clientId)
      ?.files.filter(isUploadPending)
      .sort((first, second) => getCount(first) - getCount(second))[0];

  for (let file = findPendingFile(); file; file = findPendingFile()) {
    // The server would accept the upload and then refuse its use.
    const unavailableReason = selectUnavailableReason(store.getState(), roomId);
    if (unavailableReason) throw new ApiError(unavailableReason);
    try {
      const settledFile = await attemptUpload(context, file, attempt);
      await repository.update(clientId, entry => replaceFile(entry, settledFile));
      attempt.onUploadSettled();
    } finally {
      store.dispatch(outboxActions.uploadEnded(file.uri));
    }
  }
}
