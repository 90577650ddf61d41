import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { MEMBER_STATUSES } from '@halaqa/contract';
import { defineInstantColumn } from '../../db/columns';
import { roleEnum, users } from '../accounts/tables';
import { rooms } from '../rooms/tables';

export const enrollmentEnum = pgEnum('enrollment', ['joined', 'left', 'removed']);

export const memberships = pgTable(
  'memberships',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: roleEnum().notNull(),
    enrollment: enrollmentEnum().notNull(),
    /** Separate from the enrollment, so that it survives leaving and rejoining. */
    suspended: boolean().notNull().default(false),
    status: text({ enum: MEMBER_STATUSES })
      .notNull()
      .generatedAlwaysAs(
        sql`case when enrollment = 'left' then 'left' when enrollment = 'removed' then 'removed' when suspended then 'suspended' else 'active' end`
      ),
    muted: boolean().notNull().default(false),
    rev: integer().notNull(),
    /** The `rev` of the first join, which orders namesakes. */
    joinedRev: integer().notNull(),
    joinedAt: defineInstantColumn().notNull(),
    lastReadSeq: integer().notNull(),
    lastReadAt: defineInstantColumn().notNull(),
    /** Replaced when a submission, mark or extension that this member sees changes. */
    courseworkVersion: uuid(),
  },
  table => [primaryKey({ columns: [table.roomId, table.userId] }), index().on(table.userId)]
);
export type MembershipRow = typeof memberships.$inferSelect;
