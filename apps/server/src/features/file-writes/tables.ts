import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';

/** One row per write to the file store that has not been swept yet. */
export const fileWrites = pgTable('file_writes', {
  storageKey: text().notNull(),
  startedAt: defineInstantColumn().notNull(),
});
