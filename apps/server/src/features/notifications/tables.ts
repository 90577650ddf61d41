import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PLATFORMS } from '@halaqa/contract';
import { sessions } from '../accounts/tables';

export const platformEnum = pgEnum('device_platform', PLATFORMS);

/** The sessions whose sockets receive notifications. */
export const pushRegistrations = pgTable('push_registrations', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  deviceId: text().notNull(),
  platform: platformEnum().notNull(),
});
