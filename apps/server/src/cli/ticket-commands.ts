/** The operator's view of support tickets. */
import { desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { users } from '../features/accounts/tables';
import { supportTickets } from '../features/support/tables';
import { escapeForTerminal } from './terminal-text';

export async function listTickets({ db }: ServerContext, limit: number): Promise<string> {
  const rows = await db
    .select({ ticket: supportTickets, user: users })
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .orderBy(desc(supportTickets.createdAt))
    .limit(limit);
  const descriptions = rows.map(({ ticket, user }) =>
    [
      `${ticket.createdAt.toISOString()}  ${ticket.category}  ${ticket.id}`,
      `From: ${user.email ? `${user.fullName} <${user.email}>` : 'a deleted account'}`,
      ...(ticket.screenshotId ? [`Screenshot: ${ticket.screenshotId}`] : []),
      ticket.message.replace(/^/gm, '    '),
    ].join('\n')
  );
  return escapeForTerminal(descriptions.join('\n\n')) || 'There are no tickets.';
}
