/** Mails a notification to those who have not seen it in the app a minute later. */
import { and, eq, isNull, sql } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppNotification } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { enqueueJobs, type Job } from '../../jobs/job';
import { composeMail, isMailed, type MailedNotification } from './mail-content';
import { findMailRecipient } from './mail-recipient';
import { pendingMails } from './tables';

const MAIL_DELAY_MS = 60_000;

/** The users who receive the same notification. */
export interface RecipientGroup {
  userIds: string[];
  notification: AppNotification;
}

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
    const entries = rows.map(({ userId }) => ({
      payload: { ...payload, userId },
      key: `${notificationId}:${userId}`,
    }));
    await enqueueJobs(db, mailNotificationJob, entries);
  },
};

export async function scheduleMails(tx: Executor, groups: RecipientGroup[]): Promise<void> {
  const mails = groups.flatMap(({ userIds, notification }) =>
    userIds.length > 0 && isMailed(notification)
      ? [{ userIds, notification, notificationId: createUuidV7() }]
      : []
  );
  if (mails.length === 0) return;
  const rows = mails.map(({ userIds, notification, notificationId }) => ({
    notificationId,
    userIds,
    roomId: notification.roomId,
    assignmentId: notification.kind === 'alert' ? null : notification.assignmentId,
  }));
  // A deadline that many classes share has more recipients than a statement can have parameters.
  await tx.insert(pendingMails).select(sql`
    select "notificationId", unnest("userIds"), "roomId", "assignmentId"
    from json_to_recordset(${JSON.stringify(rows)})
      mail("notificationId" uuid, "userIds" uuid[], "roomId" uuid, "assignmentId" uuid)`);
  const entries = mails.map(({ notificationId, notification }) => ({
    payload: { notificationId, notification },
    delayMs: MAIL_DELAY_MS,
  }));
  await enqueueJobs(tx, fanOutMailsJob, entries);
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
