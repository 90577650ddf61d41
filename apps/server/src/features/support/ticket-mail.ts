/** Mails a ticket to `SUPPORT_EMAIL`, with its author as the reply address. */
import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { getTranslator } from '@halaqa/locales';
import type { Job } from '../../jobs/job';
import type { Mail } from '../../mail/mailer';
import { users } from '../accounts/tables';
import { attachments } from '../attachments/tables';
import { supportTickets } from './tables';

/** After Base64 encoding this stays below 10 MB, a common size limit of mail servers. */
const MAX_ATTACHED_BYTES = 7_000_000;

export const mailTicketJob: Job<{ ticketId: string }> = {
  name: 'mail_ticket',
  async run({ db, settings, mailer, fileStore }, { ticketId }) {
    if (!settings.SUPPORT_EMAIL) return;
    const [row] = await db
      .select({ ticket: supportTickets, user: users, screenshot: attachments })
      .from(supportTickets)
      .innerJoin(users, eq(users.id, supportTickets.userId))
      .leftJoin(attachments, eq(attachments.id, supportTickets.screenshotId))
      .where(eq(supportTickets.id, ticketId));
    if (!row?.user.email) return;

    const { ticket, screenshot } = row;
    const { email, language, fullName, role } = row.user;
    const t = getTranslator(language);
    const mail: Mail = {
      to: settings.SUPPORT_EMAIL,
      replyTo: email,
      language,
      subject: t('mail.ticket.subject', { category: t(`support.categories.${ticket.category}`) }),
      paragraphs: [
        t('mail.ticket.sender', { name: fullName, role: t(`roles.${role}`), email }),
        ticket.message,
        t('mail.ticket.reference', { id: ticket.id }),
      ],
    };
    if (screenshot && screenshot.sizeBytes > MAX_ATTACHED_BYTES) {
      mail.paragraphs.push(t('mail.ticket.largeScreenshot', { storageKey: screenshot.storageKey }));
    } else if (screenshot) {
      const content = await buffer(await fileStore.read(screenshot.storageKey));
      mail.attachments = [{ fileName: screenshot.fileName, content }];
    }
    await mailer.send(mail);
  },
};
