import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { PLATFORMS } from '@halaqa/contract';
import { defineInstantColumn } from '../../db/columns';
import { sessions, users } from '../accounts/tables';
import { assignments } from '../assignments/tables';

export const platformEnum = pgEnum('device_platform', PLATFORMS);

/** The sessions whose sockets receive notifications. */
export const pushRegistrations = pgTable('push_registrations', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  deviceId: text().notNull(),
  platform: platformEnum().notNull(),
});

/** One row per recipient of a notification, until they see it in the app or it is mailed. */
export const pendingMails = pgTable(
  'pending_mails',
  {
    notificationId: uuid().notNull(),
    userId: uuid().notNull(),
    roomId: uuid().notNull(),
    /** Null for an alert. */
    assignmentId: uuid(),
  },
  table => [primaryKey({ columns: [table.notificationId, table.userId] }), index().on(table.userId)]
);

/** The users who have turned notification mail off. */
export const mailOptOuts = pgTable('mail_opt_outs', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
});

/** When each assignment was last published, which may be long after its creation. */
export const publications = pgTable('publications', {
  assignmentId: uuid()
    .primaryKey()
    .references(() => assignments.id, { onDelete: 'cascade' }),
  publishedAt: defineInstantColumn().notNull(),
});

/** The primary key is what limits the automatic reminder to one per deadline value. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deadline: defineInstantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.assignmentId, table.studentId, table.deadline] })]
);
