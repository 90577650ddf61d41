import {
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { rooms } from '../rooms/tables';

export const assignmentStatusEnum = pgEnum('assignment_status', [
  'published',
  'unpublished',
  'deleted',
]);

export const assignments = pgTable(
  'assignments',
  {
    id: defineIdColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    clientId: uuid(),
    rev: integer().notNull(),
    /** A deleted assignment stays as a row, so that catching up reports its removal. */
    status: assignmentStatusEnum().notNull().default('published'),
    title: text().notNull(),
    instructions: text().notNull().default(''),
    deadline: defineInstantColumn().notNull(),
    courseLink: text(),
    maxPoints: numeric({ precision: 7, scale: 2, mode: 'number' }),
    handoutIds: uuid().array().notNull().default([]),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [uniqueIndex().on(table.roomId, table.clientId)]
);
export type AssignmentRow = typeof assignments.$inferSelect;

/** A later deadline for one student. */
export const extensions = pgTable(
  'extensions',
  {
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id),
    deadline: defineInstantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.assignmentId, table.studentId] })]
);
