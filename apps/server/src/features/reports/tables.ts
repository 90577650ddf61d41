import { boolean, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { messages } from '../messages/tables';

export const messageReports = pgTable(
  'message_reports',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    /** Only makes each member count once. It never leaves the server. */
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    roomId: uuid().notNull(),
    /** A dismissed report is kept, so that its reporter cannot raise it again. */
    dismissed: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.messageId, table.reporterId] }), index().on(table.roomId)]
);
