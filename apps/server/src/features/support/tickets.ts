/** Stores support tickets. */
import { and, eq } from 'drizzle-orm';
import type { TicketCreate } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow, type Executor } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { lockUser } from '../accounts/user-lock';
import { claimUploads, deleteAttachments, lockUploads } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import { supportTickets } from './tables';
import { mailTicketJob } from './ticket-mail';

export async function createTicket(
  context: ServerContext,
  userId: string,
  ticket: TicketCreate
): Promise<{ id: string }> {
  await context.rateLimits.consume('ticketsPerUser', userId);
  return context.db.transaction(async tx => {
    if (ticket.clientId) {
      await lockUser(tx, userId);
      const [repeated] = await tx
        .select({ id: supportTickets.id })
        .from(supportTickets)
        .where(
          and(eq(supportTickets.userId, userId), eq(supportTickets.clientId, ticket.clientId))
        );
      if (repeated) return repeated;
    }
    if (ticket.screenshotId) {
      const uploads = await lockUploads(tx, userId, [ticket.screenshotId]);
      await claimUploads(tx, uploads, { usage: 'ticket' });
    }
    const values = { ...ticket, userId, createdAt: context.clock.now() };
    const { id } = takeSingleRow(await tx.insert(supportTickets).values(values).returning());
    await enqueueJob(tx, mailTicketJob, { ticketId: id });
    return { id };
  });
}

export async function deleteUserTickets(tx: Executor, userId: string): Promise<void> {
  await tx.delete(supportTickets).where(eq(supportTickets.userId, userId));
  await deleteAttachments(
    tx,
    and(eq(attachments.ownerId, userId), eq(attachments.usage, 'ticket'))
  );
}
