/** Keeps each socket's audiences equal to its user's memberships and settings in the database. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../db/database';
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

export interface Subscriptions {
  /** Has no entry for a session that has ended. */
  roomIdsBySession: Map<string, string[]>;
  /** Has no entry for a session that is unregistered, or whose user has `pushEnabled` false. */
  notificationAudiencesBySession: Map<string, string[]>;
  revByRoom: Map<string, number>;
}

interface SubscriptionRow {
  sessionId: string;
  userId: string;
  isNotified: boolean;
  isMuted: boolean | null;
  room: { id: string; rev: number } | null;
}

function collectSubscriptions(rows: SubscriptionRow[]): Subscriptions {
  const roomIdsBySession = new Map<string, string[]>();
  const notificationAudiencesBySession = new Map<string, string[]>();
  const revByRoom = new Map<string, number>();
  for (const { sessionId, userId, isNotified, isMuted, room } of rows) {
    if (!roomIdsBySession.has(sessionId)) {
      roomIdsBySession.set(sessionId, []);
      if (isNotified) notificationAudiencesBySession.set(sessionId, [audiences.notified(userId)]);
    }
    if (!room) continue;
    roomIdsBySession.get(sessionId)?.push(room.id);
    revByRoom.set(room.id, room.rev);
    if (isMuted) continue;
    notificationAudiencesBySession.get(sessionId)?.push(audiences.notifiedOfChat(room.id));
  }
  return { roomIdsBySession, notificationAudiencesBySession, revByRoom };
}

function defineSubscriptionQuery(
  name: string,
  sessionCondition: SQL
): (context: ServerContext, values: Record<string, unknown>) => Promise<Subscriptions> {
  const getQuery = definePreparedQuery(name, executor =>
    executor
      .select({
        sessionId: sessions.id,
        userId: sessions.userId,
        isNotified: sql<boolean>`${users.pushEnabled} and ${pushRegistrations.sessionId} is not null`,
        isMuted: memberships.muted,
        room: { id: rooms.id, rev: rooms.rev },
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(pushRegistrations, eq(pushRegistrations.sessionId, sessions.id))
      .leftJoin(
        memberships,
        and(eq(memberships.userId, sessions.userId), eq(memberships.enrollment, 'joined'))
      )
      .leftJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
      .where(sessionCondition)
  );
  return async ({ db }, values) => collectSubscriptions(await getQuery(db).execute(values));
}

const queryBySession = defineSubscriptionQuery(
  'subscriptions_by_session',
  eq(sessions.id, sql.placeholder('sessionId'))
);
const queryBySessions = defineSubscriptionQuery(
  'subscriptions_by_sessions',
  sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`
);
const queryByUser = defineSubscriptionQuery(
  'subscriptions_by_user',
  eq(sessions.userId, sql.placeholder('userId'))
);

export function loadSubscriptions(
  context: ServerContext,
  sessionIds: string[]
): Promise<Subscriptions> {
  // PostgreSQL would plan the array query again for every handshake.
  if (sessionIds.length === 1) return queryBySession(context, { sessionId: sessionIds[0] });
  return queryBySessions(context, { sessionIds });
}

export function listNotificationAudiences(
  subscriptions: Subscriptions,
  sessionId: string
): string[] {
  return subscriptions.notificationAudiencesBySession.get(sessionId) ?? [];
}

/** Applies a committed registration, mute or `pushEnabled` to the user's sockets on every node. */
export async function refreshNotificationAudiences(
  context: ServerContext,
  userId: string
): Promise<void> {
  const subscriptions = await queryByUser(context, { userId });
  for (const [sessionId, roomIds] of subscriptions.roomIdsBySession) {
    const expected = listNotificationAudiences(subscriptions, sessionId);
    const possible = [audiences.notified(userId), ...roomIds.map(audiences.notifiedOfChat)];
    const sockets = context.io.in(audiences.session(sessionId));
    sockets.socketsLeave(possible.filter(name => !expected.includes(name)));
    sockets.socketsJoin(expected);
  }
}

function repairNotificationAudiences(socket: UserSocket, subscriptions: Subscriptions): void {
  const expected = listNotificationAudiences(subscriptions, socket.data.sessionId);
  for (const name of socket.rooms) {
    if (isNotificationAudience(name) && !expected.includes(name)) void socket.leave(name);
  }
  void socket.join(expected);
}

/**
 * Disconnects a socket whose session has ended or whose rooms are out of date. Its client then
 * reconnects and catches up, which also tells it what it missed. Notification audiences need no
 * catch-up, so they are repaired on the open socket.
 */
export function disconnectIfStale(socket: UserSocket, subscriptions: Subscriptions): void {
  const expectedRoomIds = subscriptions.roomIdsBySession.get(socket.data.sessionId);
  const isCurrent =
    expectedRoomIds?.length === listSubscribedRoomIds(socket.rooms).length &&
    expectedRoomIds.every(roomId => socket.rooms.has(audiences.members(roomId)));
  if (isCurrent) repairNotificationAudiences(socket, subscriptions);
  else socket.disconnect(true);
}

export function unsubscribeRoom(context: ServerContext, roomId: string): void {
  context.io.in(audiences.members(roomId)).socketsLeave(listRoomAudiences(roomId));
}
