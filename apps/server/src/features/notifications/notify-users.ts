import { and, eq, inArray } from 'drizzle-orm';
import type { AppNotification } from '@halaqa/contract';
import { audiences } from '../../realtime/audiences';
import { sessions, users } from '../accounts/tables';
import type { Change } from '../rooms/room-change';
import { pushRegistrations } from './tables';

/** Once `change` commits, notifies the registered devices of those users who allow it. */
export async function notifyUsers(
  change: Change,
  userIds: string[],
  notification: AppNotification
): Promise<void> {
  const rows = await change.tx
    .select({ sessionId: sessions.id })
    .from(pushRegistrations)
    .innerJoin(sessions, eq(sessions.id, pushRegistrations.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(inArray(users.id, userIds), eq(users.pushEnabled, true)));
  // Socket.IO treats an empty list of audiences as everyone.
  if (rows.length === 0) return;
  const recipients = rows.map(({ sessionId }) => audiences.session(sessionId));
  change.afterCommit(() => change.context.io.to(recipients).emit('notification:new', notification));
}
