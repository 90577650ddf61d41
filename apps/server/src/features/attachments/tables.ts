import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { UPLOAD_PURPOSES } from '@halaqa/contract';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { rooms } from '../rooms/tables';

export const uploadPurposeEnum = pgEnum('upload_purpose', UPLOAD_PURPOSES);
export const attachmentUsageEnum = pgEnum('attachment_usage', [
  'message',
  'submission',
  'handout',
  'feedback',
  'ticket',
]);

export const attachments = pgTable(
  'attachments',
  {
    id: defineIdColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    storageKey: text().notNull(),
    thumbnailKey: text(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSec: integer(),
    width: integer(),
    height: integer(),
    purpose: uploadPurposeEnum().notNull(),
    /** What the upload was claimed for, which decides who may read it. Null while unclaimed. */
    usage: attachmentUsageEnum(),
    roomId: uuid().references(() => rooms.id),
    /** Set for a submission's file, a handout and a feedback file. */
    assignmentId: uuid(),
    uploadStartedAt: defineInstantColumn().notNull(),
  },
  table => [
    index().on(table.roomId, table.assignmentId),
    index('attachments_ticket_index')
      .on(table.ownerId)
      .where(sql`usage = 'ticket'`),
    index('attachments_unclaimed_index')
      .on(table.uploadStartedAt)
      .where(sql`usage is null`),
  ]
);
export type AttachmentRow = typeof attachments.$inferSelect;
