/** Makes one attempt to deliver an entry: uploads its files, then sends or submits it. */
import { ApiError, submissionEndpoints } from '@halaqa/contract';
import { uploadFile } from '../api/upload';
import type { AccountContext } from '../context';
import { selectAssignment, selectUnavailableReason } from '../rooms/room-selectors';
import type { RoomSync } from '../rooms/room-sync';
import type { MessageEntry, OutboxEntry, SubmissionEntry } from './outbox-entry';
import type { OutboxRepository } from './outbox-repository';
import { outboxActions } from './outbox-slice';

export interface DeliveryContext extends AccountContext {
  repository: OutboxRepository;
  rooms: RoomSync;
}

async function uploadMissingFiles(
  { store, api, device, repository }: DeliveryContext,
  entry: OutboxEntry,
  signal: AbortSignal
): Promise<OutboxEntry> {
  let updated = entry;
  for (const file of entry.files.filter(candidate => !candidate.attachmentId)) {
    // The server would accept the upload and then refuse its use.
    const unavailableReason = selectUnavailableReason(store.getState(), entry.roomId);
    if (unavailableReason) throw new ApiError(unavailableReason);
    const { uri, purpose } = file;
    try {
      const { id: attachmentId } = await uploadFile(api, device.files, file, {
        purpose,
        signal,
        onProgress: fraction => store.dispatch(outboxActions.uploadProgressed({ uri, fraction })),
      });
      const files = updated.files.map(other =>
        other === file ? { ...file, attachmentId } : other
      );
      updated = { ...updated, files };
      await repository.update(updated);
    } finally {
      store.dispatch(outboxActions.uploadEnded(uri));
    }
  }
  return updated;
}

async function sendMessage(context: DeliveryContext, entry: MessageEntry): Promise<void> {
  const { roomId, clientId, type, text, replyToId } = entry;
  const attachmentId = entry.files[0]?.attachmentId;
  const payload = { roomId, clientId, type, text, replyToId, attachmentId };
  const { message } = await context.connection.request('message:send', payload);
  context.rooms.receiveMessage(message);
  await context.repository.update({ ...entry, acknowledgedSeq: message.seq });
}

async function sendSubmission(context: DeliveryContext, entry: SubmissionEntry): Promise<void> {
  const { roomId, assignmentId, clientId } = entry;
  const uploadedIds = entry.files.flatMap(file => file.attachmentId ?? []);
  const mySubmission = await context.api.call(submissionEndpoints.createSubmission, {
    params: { assignmentId },
    body: { clientId, attachmentIds: [...entry.keptAttachmentIds, ...uploadedIds] },
  });
  const assignment = selectAssignment(context.store.getState(), roomId, assignmentId);
  if (assignment && mySubmission.version > (assignment.mySubmission?.version ?? 0)) {
    context.rooms.receiveAssignment({ ...assignment, mySubmission });
  }
  await context.repository.remove(entry);
}

function isExpiredUploadError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found' && !!error.fields?.attachmentId;
}

export async function deliverEntry(
  context: DeliveryContext,
  entry: OutboxEntry,
  signal: AbortSignal
): Promise<void> {
  const uploaded = await uploadMissingFiles(context, entry, signal);
  if (signal.aborted) return;
  try {
    await (uploaded.kind === 'message'
      ? sendMessage(context, uploaded)
      : sendSubmission(context, uploaded));
  } catch (error) {
    const hadEarlierUploads = entry.files.some(file => file.attachmentId);
    if (!hadEarlierUploads || !isExpiredUploadError(error)) throw error;
    // The server has swept an upload from an earlier attempt.
    const files = entry.files.map(file => ({ ...file, attachmentId: undefined }));
    await deliverEntry(context, { ...entry, files }, signal);
  }
}
