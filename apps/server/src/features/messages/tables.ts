import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ALERT_PRESETS, MESSAGE_STATES, MESSAGE_TYPES, type SystemKey } from '@halaqa/contract';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { attachments } from '../attachments/tables';

export const messageTypeEnum = pgEnum('message_type', MESSAGE_TYPES);
export const messageStateEnum = pgEnum('message_state', MESSAGE_STATES);
export const alertPresetEnum = pgEnum('alert_preset', ALERT_PRESETS);

export const messages = pgTable(
  'messages',
  {
    id: defineIdColumn(),
    // Rooms and users are never deleted, so foreign keys would only add two row locks to each send.
    roomId: uuid().notNull(),
    seq: integer().notNull(),
    rev: integer().notNull(),
    clientId: uuid().notNull(),
    senderId: uuid().notNull(),
    type: messageTypeEnum().notNull(),
    text: text(),
    /** The text and the file name, folded for search. */
    searchText: text(),
    alertPreset: alertPresetEnum(),
    systemKey: text().$type<SystemKey>(),
    systemParams: jsonb().$type<Record<string, string>>(),
    /** The only user who may see this message. Null for a message to the whole room. */
    visibleTo: uuid(),
    attachmentId: uuid().references(() => attachments.id),
    replyToId: uuid(),
    /** The number of "Me too" votes. Null unless the message is marked as a question. */
    voteCount: integer(),
    answerId: uuid(),
    pinned: boolean().notNull(),
    state: messageStateEnum().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.roomId, table.seq),
    index().on(table.roomId, table.rev),
    uniqueIndex().on(table.roomId, table.clientId, table.senderId),
    index('messages_pinned_index')
      .on(table.roomId)
      .where(sql`pinned`),
    index('messages_questions_index')
      .on(table.roomId)
      .where(sql`vote_count is not null`),
    index('messages_files_index')
      .on(table.roomId, table.seq)
      .where(sql`attachment_id is not null`),
    uniqueIndex()
      .on(table.attachmentId)
      .where(sql`attachment_id is not null`),
  ]
);
export type MessageRow = typeof messages.$inferSelect;
