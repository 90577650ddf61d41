/** Keeps each socket's audiences equal to its user's memberships and settings in the database. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { bindArray, definePreparedQuery } from '../db/database';
import { sessions, users } from '../features/accounts/tables';
import { memberships } from '../features/members/tables';
import { pushRegistrations } from '../features/notifications/tables';
import { rooms } from '../features/rooms/tables';
import {
  audiences,
  isNotificationAudience,
  listRoomAudiences,
  listSubscribedRoomIds,
} from './audiences';
import type { UserSocket } from './socket-route';

/** What the sockets of one session should receive. */
export interface Subscription {
  sessionId: string;
  userId: string;
  /** False if the session is unregistered, or its user has `pushEnabled` false. */
  isNotified: boolean;
  roomIds: string[];
  mutedRoomIds: string[];
}

function defineSubscriptionQuery(
  name: string,
  sessionCondition: SQL
): (context: ServerContext, values: Record<string, unknown>) => Promise<Subscription[]> {
  const getQuery = definePreparedQuery(name, executor => {
    const joinedRooms = executor
      .select({
        ids: sql<string[]>`coalesce(json_agg(${rooms.id}), '[]')`.as('room_ids'),
        mutedIds: sql<string[]>`coalesce(
          json_agg(${rooms.id}) filter (where ${memberships.muted}), '[]')`.as('muted_room_ids'),
      })
      .from(memberships)
      .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
      .where(and(eq(memberships.userId, sessions.userId), eq(memberships.enrollment, 'joined')))
      .as('joined_rooms');
    return executor
      .select({
        sessionId: sessions.id,
        userId: sessions.userId,
        isNotified: sql<boolean>`${users.pushEnabled} and ${pushRegistrations.sessionId} is not null`,
        roomIds: joinedRooms.ids,
        mutedRoomIds: joinedRooms.mutedIds,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(pushRegistrations, eq(pushRegistrations.sessionId, sessions.id))
      .crossJoinLateral(joinedRooms)
      .where(sessionCondition);
  });
  return ({ db }, values) => getQuery(db).execute(values);
}

const queryBySessions = defineSubscriptionQuery(
  'subscriptions_by_sessions',
  sql`${sessions.id} = any(${bindArray('sessionIds', 'uuid')})`
);
const queryByUser = defineSubscriptionQuery(
  'subscriptions_by_user',
  eq(sessions.userId, sql.placeholder('userId'))
);

/** The result is keyed by session id, and has no entry for a session that has ended. */
export async function loadSubscriptions(
  context: ServerContext,
  sessionIds: readonly string[]
): Promise<Map<string, Subscription>> {
  const subscriptions = await queryBySessions(context, { sessionIds });
  return new Map(subscriptions.map(subscription => [subscription.sessionId, subscription]));
}

export function listNotificationAudiences(subscription: Subscription): string[] {
  const { userId, isNotified, roomIds, mutedRoomIds } = subscription;
  if (!isNotified) return [];
  const unmutedRoomIds = roomIds.filter(roomId => !mutedRoomIds.includes(roomId));
  return [audiences.notified(userId), ...unmutedRoomIds.map(audiences.notifiedOfChat)];
}

/** Applies a committed registration, mute or `pushEnabled` to the user's sockets on every node. */
export async function refreshNotificationAudiences(
  context: ServerContext,
  userId: string
): Promise<void> {
  for (const subscription of await queryByUser(context, { userId })) {
    const { sessionId, roomIds } = subscription;
    const expected = listNotificationAudiences(subscription);
    const possible = [audiences.notified(userId), ...roomIds.map(audiences.notifiedOfChat)];
    const sockets = context.io.in(audiences.session(sessionId));
    sockets.socketsLeave(possible.filter(name => !expected.includes(name)));
    sockets.socketsJoin(expected);
  }
}

function repairNotificationAudiences(socket: UserSocket, subscription: Subscription): void {
  const expected = listNotificationAudiences(subscription);
  const current = [...socket.rooms].filter(isNotificationAudience);
  for (const name of current) if (!expected.includes(name)) void socket.leave(name);
  for (const name of expected) if (!current.includes(name)) void socket.join(name);
}

/**
 * Disconnects a socket whose session has ended or whose rooms are out of date. Its client then
 * reconnects and catches up, which also tells it what it missed. Notification audiences need no
 * catch-up, so they are repaired on the open socket.
 */
export function disconnectIfStale(
  socket: UserSocket,
  subscription: Subscription | undefined
): void {
  const subscribedRoomIds = listSubscribedRoomIds(socket.rooms);
  const isCurrent =
    subscription?.roomIds.length === subscribedRoomIds.length &&
    subscription.roomIds.every(roomId => subscribedRoomIds.includes(roomId));
  if (isCurrent) repairNotificationAudiences(socket, subscription);
  else socket.disconnect(true);
}

export function unsubscribeRoom(context: ServerContext, roomId: string): void {
  context.io.in(audiences.members(roomId)).socketsLeave(listRoomAudiences(roomId));
}
