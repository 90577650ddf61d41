import { pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { TICKET_CATEGORIES } from '@halaqa/contract';
import { defineIdColumn, defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { attachments } from '../attachments/tables';

export const ticketCategoryEnum = pgEnum('ticket_category', TICKET_CATEGORIES);

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid(),
    category: ticketCategoryEnum().notNull(),
    message: text().notNull(),
    screenshotId: uuid()
      .unique('support_tickets_screenshot_id_unique')
      .references(() => attachments.id, { onDelete: 'set null' }),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [uniqueIndex().on(table.userId, table.clientId)]
);
