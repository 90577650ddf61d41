/** The stored form of an unsent item, and the rule for which ones may be sent next. */
import * as z from 'zod';
import { ErrorPayloadSchema, SENDABLE_MESSAGE_TYPES, UPLOAD_PURPOSES } from '@halaqa/contract';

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
  /** Set when the entry has failed and waits for a retry or a discard. */
  error: ErrorPayloadSchema.optional(),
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

/**
 * Each room sends its oldest pending entry. An entry without files may also overtake uploads that
 * were queued while online; what was queued offline replays strictly in order.
 */
export function listSendableEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const pending = entries.filter(isPending);
  return pending.filter((entry, index) =>
    pending
      .slice(0, index)
      .filter(earlier => earlier.roomId === entry.roomId)
      .every(
        earlier => entry.files.length === 0 && earlier.files.length > 0 && !earlier.queuedOffline
      )
  );
}
