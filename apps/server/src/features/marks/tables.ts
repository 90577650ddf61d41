import { integer, numeric, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { assignments } from '../assignments/tables';
import { attachments } from '../attachments/tables';

export const markStateEnum = pgEnum('mark_state', ['draft', 'returned']);

/** A student has at most one mark of each state. Returning a draft replaces the returned one. */
export const marks = pgTable(
  'marks',
  {
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id),
    state: markStateEnum().notNull(),
    points: numeric({ precision: 7, scale: 2, mode: 'number' }),
    comment: text().notNull(),
    attachmentId: uuid().references(() => attachments.id),
    /** The version that was marked, or 0 if there was none. A higher one is a resubmission. */
    submissionVersion: integer().notNull(),
    updatedAt: defineInstantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.assignmentId, table.studentId, table.state] })]
);
export type MarkRow = typeof marks.$inferSelect;
