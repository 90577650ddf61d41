import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { messages } from '../messages/tables';

/** Who pressed "Me too". Other members only ever receive the count. */
export const questionVotes = pgTable(
  'question_votes',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [primaryKey({ columns: [table.messageId, table.userId] }), index().on(table.userId)]
);
