import { and, eq, sql } from 'drizzle-orm';
import type { AppNotification } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { sessions, users } from '../accounts/tables';
import type { Change } from '../rooms/room-change';
import { scheduleMails, type RecipientGroup } from './mail-jobs';
import { pushRegistrations } from './tables';

/** Maps each of `userIds` who allows notifications to the ids of their registered sessions. */
async function findRegisteredSessions(
  tx: Executor,
  userIds: string[]
): Promise<Map<string, string[]>> {
  const rows = await tx
    .select({ userId: users.id, sessionIds: sql<string[]>`array_agg(${sessions.id})` })
    .from(pushRegistrations)
    .innerJoin(sessions, eq(sessions.id, pushRegistrations.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(sql`${users.id} = any(${sql.param(userIds)})`, eq(users.pushEnabled, true)))
    .groupBy(users.id);
  return new Map(rows.map(row => [row.userId, row.sessionIds]));
}

/** `notifyUsers` for each group, in a fixed number of statements. */
export async function notifyGroups(change: Change, groups: RecipientGroup[]): Promise<void> {
  const allUserIds = groups.flatMap(group => group.userIds);
  if (allUserIds.length === 0) return;
  const sessionIdsByUser = await findRegisteredSessions(change.tx, allUserIds);
  for (const { userIds, notification } of groups) {
    const sessionIds = userIds.flatMap(userId => sessionIdsByUser.get(userId) ?? []);
    // Socket.IO treats an empty list of audiences as everyone.
    if (sessionIds.length === 0) continue;
    const recipients = change.context.io.to(sessionIds.map(audiences.session));
    change.afterCommit(() => recipients.emit('notification:new', notification));
  }
  await scheduleMails(change.tx, groups);
}

/** Notifies those users who allow it: on their devices, then by mail if the kind is mailed. */
export function notifyUsers(
  change: Change,
  userIds: string[],
  notification: AppNotification
): Promise<void> {
  return notifyGroups(change, [{ userIds, notification }]);
}
