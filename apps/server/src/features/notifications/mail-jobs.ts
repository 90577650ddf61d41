/** Mails a notification to those who have not seen it in the app a minute later. */
import { and, eq, isNull } from 'drizzle-orm';
import type { AppNotification } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { composeMail, isMailed, type MailedNotification } from './mail-content';
import { findMailRecipient } from './mail-recipient';
import { pendingMails } from './tables';

const MAIL_DELAY_MS = 60_000;

interface MailPayload {
  notificationId: string;
  notification: MailedNotification;
}

export const mailNotificationJob: Job<MailPayload & { userId: string }> = {
  name: 'mail_notification',
  // The backoff spreads these over about 10 hours, after which the mail would be out of date.
  maxAttempts: 11,
  async run(context, { notificationId, notification, userId }) {
    const { db } = context;
    const isThisMail = and(
      eq(pendingMails.notificationId, notificationId),
      eq(pendingMails.userId, userId)
    );
    if ((await db.$count(pendingMails, isThisMail)) === 0) return;
    const recipient = await findMailRecipient(db, userId, notification);
    if (recipient) await context.mailer.send(composeMail(context, recipient, notification));
    await db.delete(pendingMails).where(isThisMail);
  },
};

/** Enqueues one job per recipient, so that a refused address delays no other. */
export const fanOutMailsJob: Job<MailPayload> = {
  name: 'fan_out_notification_mails',
  async run({ db }, payload) {
    const { notificationId } = payload;
    const rows = await db
      .select({ userId: pendingMails.userId })
      .from(pendingMails)
      .where(eq(pendingMails.notificationId, notificationId));
    for (const { userId } of rows) {
      const key = `${notificationId}:${userId}`;
      await enqueueJob(db, mailNotificationJob, { ...payload, userId }, { key });
    }
  },
};

/** A second call with the same `notificationId` replaces the content of the pending mails. */
export async function scheduleMails(
  tx: Executor,
  userIds: string[],
  notificationId: string,
  notification: AppNotification
): Promise<void> {
  if (userIds.length === 0 || !isMailed(notification)) return;
  const { roomId } = notification;
  const assignmentId = notification.kind === 'alert' ? null : notification.assignmentId;
  await tx
    .insert(pendingMails)
    .values(userIds.map(userId => ({ notificationId, userId, roomId, assignmentId })))
    .onConflictDoNothing();
  const options = { delayMs: MAIL_DELAY_MS, key: notificationId };
  await enqueueJob(tx, fanOutMailsJob, { notificationId, notification }, options);
}

/** Without `assignmentId`, cancels the user's mails about the room's alerts. */
export async function cancelMails(
  executor: Executor,
  userId: string,
  roomId: string,
  assignmentId?: string
): Promise<void> {
  const matchesSubject = assignmentId
    ? eq(pendingMails.assignmentId, assignmentId)
    : isNull(pendingMails.assignmentId);
  await executor
    .delete(pendingMails)
    .where(and(eq(pendingMails.userId, userId), eq(pendingMails.roomId, roomId), matchesSubject));
}
