import { integer, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { assignments } from '../assignments/tables';

/** One row per version. Lateness is derived when reading, so that it follows the deadline. */
export const submissions = pgTable(
  'submissions',
  {
    id: defineIdColumn(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid().notNull(),
    version: integer().notNull(),
    attachmentIds: uuid().array().notNull(),
    submittedAt: defineInstantColumn().notNull(),
    /** When the first new file of this version began to arrive. */
    uploadStartedAt: defineInstantColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.assignmentId, table.studentId, table.version),
    // With the student first, it also serves the lookup of an account's submissions.
    uniqueIndex().on(table.studentId, table.assignmentId, table.clientId),
  ]
);
export type SubmissionRow = typeof submissions.$inferSelect;
