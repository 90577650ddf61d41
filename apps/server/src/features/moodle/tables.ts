import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  HAND_IN_REASONS,
  HAND_IN_STATES,
  MOODLE_SYNC_PROBLEMS,
  type MoodleFileLimits,
} from '@halaqa/contract';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { assignments } from '../assignments/tables';
import { rooms } from '../rooms/tables';

export const moodleAccounts = pgTable('moodle_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  moodleUserId: integer().notNull().unique('moodle_accounts_moodle_user_id_unique'),
  username: text().notNull(),
  /** Null once Moodle has rejected the token. */
  encryptedToken: text(),
});
export type MoodleAccountRow = typeof moodleAccounts.$inferSelect;

export const moodleLinks = pgTable(
  'moodle_links',
  {
    roomId: uuid()
      .primaryKey()
      .references(() => rooms.id),
    courseId: integer().notNull(),
    courseName: text().notNull(),
    isSyncing: boolean().notNull().default(false),
    /** The end of the last successful sync. */
    syncedAt: defineInstantColumn(),
    problem: text({ enum: MOODLE_SYNC_PROBLEMS }),
  },
  table => [index().on(table.courseId)]
);
export type MoodleLinkRow = typeof moodleLinks.$inferSelect;

/** An assignment as the last sync read it. Only what differs from this is applied at the next. */
export interface ImportSnapshot {
  title: string;
  instructions: string;
  courseLink: string;
  maxPoints: number | null;
  dates: { opensAtMs: number | null; dueAtMs: number | null; cutoffAtMs: number | null };
  /** Identifies the inputs from which `dates` were determined. */
  datesKey: string;
  fileLimits: MoodleFileLimits | null;
  statement: string | null;
}

/** Outlives the link, so that linking the same course again doubles nothing. */
export const moodleImports = pgTable(
  'moodle_imports',
  {
    id: defineIdColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    courseId: integer().notNull(),
    moodleAssignmentId: integer().notNull(),
    /** Null while the import has no deadline. */
    assignmentId: uuid()
      .unique('moodle_imports_assignment_id_unique')
      .references(() => assignments.id, { onDelete: 'cascade' }),
    isAvailable: boolean().notNull(),
    snapshot: jsonb().$type<ImportSnapshot>().notNull(),
    /** The attachment id of each version of a Moodle file, or null if it could not be copied. */
    handouts: jsonb().$type<Record<string, string | null>>().notNull(),
  },
  table => [uniqueIndex().on(table.roomId, table.moodleAssignmentId)]
);
export type MoodleImportRow = typeof moodleImports.$inferSelect;

export const moodleAnnouncements = pgTable(
  'moodle_announcements',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    courseId: integer().notNull(),
    discussionId: integer().notNull(),
    /** Null if the announcement was too old to post. */
    messageId: uuid(),
  },
  table => [primaryKey({ columns: [table.roomId, table.discussionId] })]
);

/** Identifies a file in a Moodle submission. `modifiedAtMs` is null until it has been read back. */
export interface FileFingerprint {
  fileName: string;
  sizeBytes: number;
  modifiedAtMs: number | null;
}

export const moodleHandIns = pgTable(
  'moodle_hand_ins',
  {
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id),
    state: text({ enum: HAND_IN_STATES }).notNull(),
    reason: text({ enum: HAND_IN_REASONS }),
    /** Incremented by each request, so that a running job cannot settle a newer one. */
    requestCount: integer().notNull().default(1),
    isStatementAccepted: boolean().notNull().default(false),
    /** The version that was last read back from Moodle in full. */
    sentVersion: integer(),
    /** The version that the student asked to submit for grading. */
    finalVersion: integer(),
    /** The files that Halaqa put in Moodle, or that the student agreed to replace. */
    replaceableFiles: jsonb().$type<FileFingerprint[]>().notNull().default([]),
    /** The files in Moodle that await the student's agreement. */
    otherFiles: jsonb().$type<FileFingerprint[]>().notNull().default([]),
  },
  table => [
    primaryKey({ columns: [table.assignmentId, table.studentId] }),
    index('moodle_hand_ins_waiting_index')
      .on(table.studentId)
      .where(sql`state = 'waiting'`),
  ]
);
export type HandInRow = typeof moodleHandIns.$inferSelect;

/** The latest request to send a student's mark, with the values that the teacher approved. */
export const moodleMarkTransfers = pgTable(
  'moodle_mark_transfers',
  {
    id: defineIdColumn(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id),
    state: text({ enum: ['waiting', 'sent', 'changed', 'not_recorded'] }).notNull(),
    points: doublePrecision(),
    moodlePoints: doublePrecision(),
    sentComment: text(),
  },
  table => [uniqueIndex().on(table.assignmentId, table.studentId)]
);
export type MarkTransferRow = typeof moodleMarkTransfers.$inferSelect;
