/** Names the Socket.IO rooms that events are addressed to, called audiences to avoid ambiguity. */
import type { SocketServer, UserSocket } from './socket-route';

const MEMBERS_PREFIX = 'members:';
const NOTIFIED_PREFIX = 'notified:';

export const audiences = {
  /** Every socket of a room's current members, the owner included. */
  members: (roomId: string): string => MEMBERS_PREFIX + roomId,
  /** The sockets that have the room's chat on screen. */
  viewers: (roomId: string): string => `viewers:${roomId}`,
  user: (userId: string): string => `user:${userId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
  /** The sockets of a user's registered sessions, while the user has `pushEnabled`. */
  notified: (userId: string): string => `${NOTIFIED_PREFIX}user:${userId}`,
  /** The `notified` sockets of the members who have not muted the room. */
  notifiedOfChat: (roomId: string): string => `${NOTIFIED_PREFIX}chat:${roomId}`,
};

export function isNotificationAudience(name: string): boolean {
  return name.startsWith(NOTIFIED_PREFIX);
}

/** The audiences that a socket must leave when its user loses access to the room. */
export function listRoomAudiences(roomId: string): string[] {
  return [audiences.members(roomId), audiences.viewers(roomId), audiences.notifiedOfChat(roomId)];
}

export function listSubscribedRoomIds(audienceNames: Iterable<string>): string[] {
  return [...audienceNames]
    .filter(name => name.startsWith(MEMBERS_PREFIX))
    .map(name => name.slice(MEMBERS_PREFIX.length));
}

export function isSubscribed(socket: UserSocket, roomId: string): boolean {
  return socket.rooms.has(audiences.members(roomId));
}

export function subscribeUser(io: SocketServer, userId: string, roomId: string): void {
  io.in(audiences.user(userId)).socketsJoin(audiences.members(roomId));
  io.in(audiences.notified(userId)).socketsJoin(audiences.notifiedOfChat(roomId));
}

export function unsubscribeUser(io: SocketServer, userId: string, roomId: string): void {
  io.in(audiences.user(userId)).socketsLeave(listRoomAudiences(roomId));
}
