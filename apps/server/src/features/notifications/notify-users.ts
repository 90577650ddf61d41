import { and, eq, inArray } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppNotification } from '@halaqa/contract';
import { audiences } from '../../realtime/audiences';
import { sessions, users } from '../accounts/tables';
import type { Change } from '../rooms/room-change';
import { scheduleMails } from './mail-jobs';
import { pushRegistrations } from './tables';

/** Once `change` commits, emits to the registered devices of those users who allow it. */
export async function emitAfterCommit(
  change: Change,
  userIds: string[],
  getNotification: () => AppNotification
): Promise<void> {
  const rows = await change.tx
    .select({ sessionId: sessions.id })
    .from(pushRegistrations)
    .innerJoin(sessions, eq(sessions.id, pushRegistrations.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(inArray(users.id, userIds), eq(users.pushEnabled, true)));
  // Socket.IO treats an empty list of audiences as everyone.
  if (rows.length === 0) return;
  const recipients = change.context.io.to(rows.map(row => audiences.session(row.sessionId)));
  change.afterCommit(() => recipients.emit('notification:new', getNotification()));
}

/** Notifies those users who allow it: on their devices, then by mail if the kind is mailed. */
export async function notifyUsers(
  change: Change,
  userIds: string[],
  notification: AppNotification
): Promise<void> {
  await emitAfterCommit(change, userIds, () => notification);
  await scheduleMails(change.tx, userIds, createUuidV7(), notification);
}
