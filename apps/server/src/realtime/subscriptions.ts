/** Keeps each socket's audiences equal to its user's memberships in the database. */
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { sessions } from '../features/accounts/tables';
import { memberships } from '../features/members/tables';
import { rooms } from '../features/rooms/tables';
import { audiences, listRoomAudiences, listSubscribedRoomIds } from './audiences';
import type { UserSocket } from './socket-route';

export interface Subscriptions {
  /** Has no entry for a session that has ended. */
  roomIdsBySession: Map<string, string[]>;
  revByRoom: Map<string, number>;
}

export async function loadSubscriptions(
  context: ServerContext,
  sessionIds: string[]
): Promise<Subscriptions> {
  const rows = await context.db
    .select({ sessionId: sessions.id, room: { id: rooms.id, rev: rooms.rev } })
    .from(sessions)
    .leftJoin(
      memberships,
      and(eq(memberships.userId, sessions.userId), eq(memberships.enrollment, 'joined'))
    )
    .leftJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
    .where(sql`${sessions.id} = any(${sql.param(sessionIds)})`);

  const subscriptions: Subscriptions = { roomIdsBySession: new Map(), revByRoom: new Map() };
  for (const { sessionId, room } of rows) {
    const roomIds = subscriptions.roomIdsBySession.get(sessionId) ?? [];
    subscriptions.roomIdsBySession.set(sessionId, roomIds);
    if (!room) continue;
    roomIds.push(room.id);
    subscriptions.revByRoom.set(room.id, room.rev);
  }
  return subscriptions;
}

/**
 * Disconnects a socket whose session has ended or whose audiences are out of date. Its client
 * then reconnects and catches up, which also tells it what it missed.
 */
export function disconnectIfStale(socket: UserSocket, subscriptions: Subscriptions): void {
  const expectedRoomIds = subscriptions.roomIdsBySession.get(socket.data.sessionId);
  const isCurrent =
    expectedRoomIds?.length === listSubscribedRoomIds(socket.rooms).length &&
    expectedRoomIds.every(roomId => socket.rooms.has(audiences.members(roomId)));
  if (!isCurrent) socket.disconnect(true);
}

export function unsubscribeRoom(context: ServerContext, roomId: string): void {
  context.io.in(audiences.members(roomId)).socketsLeave(listRoomAudiences(roomId));
}
