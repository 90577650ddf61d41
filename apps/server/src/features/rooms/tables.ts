import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { VISIBILITIES } from '@halaqa/contract';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';

export const visibilityEnum = pgEnum('room_visibility', VISIBILITIES);
export const roomStatusEnum = pgEnum('room_status', ['active', 'deleted']);

export const rooms = pgTable(
  'rooms',
  {
    id: defineIdColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid(),
    title: text().notNull(),
    description: text().notNull(),
    /** The title and the description, folded for search. */
    searchText: text().notNull(),
    visibility: visibilityEnum().notNull(),
    /** A deleted room keeps its code, so that the code answers `room_deleted`. */
    joinCode: text().unique('rooms_join_code_unique'),
    courseLink: text(),
    status: roomStatusEnum().notNull().default('active'),
    teacherOnly: boolean().notNull().default(false),
    archived: boolean().notNull().default(false),
    /** The room's counter: the `rev` of its latest change. */
    rev: integer().notNull().default(0),
    /** Incremented by every `changeRoom`. While it is unchanged, so is who may post. */
    accessVersion: integer().notNull().default(0),
    createdAt: defineInstantColumn().notNull(),
    lastMessageAt: defineInstantColumn(),
  },
  table => [
    uniqueIndex().on(table.ownerId, table.clientId),
    index('rooms_open_search_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .where(sql`visibility = 'open'`),
  ]
);
export type RoomRow = typeof rooms.$inferSelect;
