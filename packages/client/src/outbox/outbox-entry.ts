/** The stored form of an unsent item, and the rule for which ones may be sent next. */
import * as z from 'zod';
import {
  ApiError,
  ErrorPayloadSchema,
  SENDABLE_MESSAGE_TYPES,
  UPLOAD_PURPOSES,
} from '@halaqa/contract';

/** An error code that this version lacks must not lose the entry. */
const StoredErrorSchema = ErrorPayloadSchema.optional().catch(
  new ApiError('internal_error').toPayload()
);

const OutboxFileSchema = z.object({
  /** The private copy that `DeviceFiles.storeCopy` made. */
  uri: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().optional(),
  width: z.number().optional(),
  height: z.number().optional(),
  purpose: z.enum(UPLOAD_PURPOSES),
  /** Set once uploaded, so that a retry skips the file. */
  attachmentId: z.string().optional(),
  /** Set when this file's upload has failed, until the user retries it. */
  error: StoredErrorSchema,
});
export type OutboxFile = z.infer<typeof OutboxFileSchema>;

const EntryBaseSchema = z.object({
  formatVersion: z.literal(1),
  clientId: z.string(),
  /** Orders the queue. It increases even if the device's clock is set back. */
  position: z.number(),
  roomId: z.string(),
  queuedAt: z.string(),
  queuedOffline: z.boolean(),
  files: z.array(OutboxFileSchema),
  /** Set when the entry has failed. */
  error: StoredErrorSchema,
});

const MessageEntrySchema = EntryBaseSchema.extend({
  kind: z.literal('message'),
  type: z.enum(SENDABLE_MESSAGE_TYPES),
  text: z.string().optional(),
  replyToId: z.string().optional(),
  /** Set once acknowledged. The entry stays on screen until the history reaches this `seq`. */
  acknowledgedSeq: z.number().optional(),
});
export type MessageEntry = z.infer<typeof MessageEntrySchema>;

const SubmissionEntrySchema = EntryBaseSchema.extend({
  kind: z.literal('submission'),
  assignmentId: z.string(),
  /** Files of the previous version that this one keeps. */
  keptAttachmentIds: z.array(z.string()),
});
export type SubmissionEntry = z.infer<typeof SubmissionEntrySchema>;

export const OutboxEntrySchema = z.discriminatedUnion('kind', [
  MessageEntrySchema,
  SubmissionEntrySchema,
]);
export type OutboxEntry = z.infer<typeof OutboxEntrySchema>;

export function isAcknowledged(entry: OutboxEntry): boolean {
  return entry.kind === 'message' && entry.acknowledgedSeq !== undefined;
}

export function isPending(entry: OutboxEntry): boolean {
  return !entry.error && !isAcknowledged(entry);
}

/** Whether the server may already hold the submission, so that it can no longer be discarded. */
export function isAwaitingReceipt(entry: SubmissionEntry): boolean {
  return isPending(entry) && entry.files.every(file => file.attachmentId);
}

export function isUploadPending(file: OutboxFile): boolean {
  return !file.attachmentId && !file.error;
}

/** Replaces the file of `entry` that has the `uri` of `replacement`. */
export function replaceFile(entry: OutboxEntry, replacement: OutboxFile): OutboxEntry {
  const files = entry.files.map(file => (file.uri === replacement.uri ? replacement : file));
  return { ...entry, files };
}

/** Only a text may overtake, and only an upload. What was queued offline keeps its order. */
function canOvertake(entry: OutboxEntry, earlier: OutboxEntry): boolean {
  const isText = entry.kind === 'message' && entry.files.length === 0;
  return isText && earlier.files.length > 0 && !entry.queuedOffline && !earlier.queuedOffline;
}

/** Each room sends its oldest pending entry, and any entry that may overtake all before it. */
export function listSendableEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const pending = entries.filter(isPending);
  // No entry can overtake itself, so the search ends at the entry unless an earlier one blocks it.
  return pending.filter(
    entry =>
      entry === pending.find(other => other.roomId === entry.roomId && !canOvertake(entry, other))
  );
}
