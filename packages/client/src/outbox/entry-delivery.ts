/** Makes one attempt to deliver an entry: uploads its files, then sends or submits it. */
import { ApiError, submissionEndpoints } from '@halaqa/contract';
import { selectAssignment } from '../rooms/room-selectors';
import type { RoomSync } from '../rooms/room-sync';
import { uploadPendingFiles, type DeliveryAttempt, type UploadContext } from './entry-uploads';
import {
  isUploadPending,
  type MessageEntry,
  type OutboxEntry,
  type SubmissionEntry,
} from './outbox-entry';

export interface DeliveryContext extends UploadContext {
  rooms: RoomSync;
}

async function sendMessage(context: DeliveryContext, entry: MessageEntry): Promise<void> {
  const { roomId, clientId, type, text, replyToId } = entry;
  const attachmentId = entry.files[0]?.attachmentId;
  const payload = { roomId, clientId, type, text, replyToId, attachmentId };
  const { message } = await context.connection.request('message:send', payload);
  context.rooms.receiveMessage(message);
  await context.repository.update(clientId, current => ({
    ...current,
    acknowledgedSeq: message.seq,
  }));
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

/** Leaves `entry` pending if the user has retried one of its files since the last upload. */
function failIfUploadsFailed(entry: OutboxEntry): OutboxEntry {
  if (entry.files.some(isUploadPending)) return entry;
  return { ...entry, error: entry.files.find(file => file.error)?.error };
}

function clearUploads(entry: OutboxEntry): OutboxEntry {
  return { ...entry, files: entry.files.map(file => ({ ...file, attachmentId: undefined })) };
}

export async function deliverEntry(
  context: DeliveryContext,
  entry: OutboxEntry,
  attempt: DeliveryAttempt
): Promise<void> {
  const { repository } = context;
  const { clientId } = entry;
  await uploadPendingFiles(context, entry, attempt);
  const uploaded = repository.find(clientId);
  if (!uploaded || attempt.signal.aborted) return;
  if (uploaded.files.some(file => !file.attachmentId)) {
    await repository.update(clientId, failIfUploadsFailed);
    return;
  }
  try {
    await (uploaded.kind === 'message'
      ? sendMessage(context, uploaded)
      : sendSubmission(context, uploaded));
  } catch (error) {
    const hadEarlierUploads = entry.files.some(file => file.attachmentId);
    if (!hadEarlierUploads || !isExpiredUploadError(error)) throw error;
    // The server has swept an upload from an earlier attempt.
    await repository.update(clientId, clearUploads);
    await deliverEntry(context, clearUploads(entry), attempt);
  }
}
