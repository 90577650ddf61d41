import { boolean, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES, ROLES } from '@halaqa/contract';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';

export const roleEnum = pgEnum('user_role', ROLES);
export const languageEnum = pgEnum('user_language', LANGUAGES);
export const challengePurposeEnum = pgEnum('challenge_purpose', ['sign_up', 'password_reset']);

export const users = pgTable('users', {
  id: defineIdColumn(),
  /** Null, like the password hash, once the account is deleted. */
  email: text().unique(),
  passwordHash: text(),
  role: roleEnum().notNull(),
  fullName: text().notNull(),
  alias: text().notNull(),
  language: languageEnum().notNull(),
  pushEnabled: boolean().notNull().default(true),
  timeZone: text().notNull().default('UTC'),
  createdAt: defineInstantColumn().notNull(),
  disabledAt: defineInstantColumn(),
});
export type UserRow = typeof users.$inferSelect;

/** One row per sign-in. Deleting the row ends it. */
export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
    refreshedAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.userId)]
);

export type PendingUser = Pick<
  UserRow,
  'passwordHash' | 'role' | 'fullName' | 'alias' | 'timeZone'
>;

/** A mailed code that has not been entered yet. */
export const challenges = pgTable('challenges', {
  id: uuid().primaryKey().defaultRandom(),
  purpose: challengePurposeEnum().notNull(),
  email: text().notNull(),
  language: languageEnum().notNull(),
  /** Null until the code is mailed. */
  codeHash: text(),
  pendingUser: jsonb().$type<PendingUser>(),
  attemptCount: integer().notNull().default(0),
  expiresAt: defineInstantColumn().notNull(),
});
export type ChallengeRow = typeof challenges.$inferSelect;
