/** Notifies of chat messages with one emit to the room's audience, and no query. */
import type { Message } from '@halaqa/contract';
import { audiences } from '../../realtime/audiences';
import type { SocketServer } from '../../realtime/socket-route';
import type { AddressedMessage } from '../messages/message-queries';

const THROTTLE_INTERVAL_MS = 2000;

/** For each room that is inside a throttle interval, the newest message since its last emit. */
type ThrottledRooms = Map<string, Message | null>;

const throttledRoomsByServer = new WeakMap<SocketServer, ThrottledRooms>();

function hasOwnNotification({ type, systemKey }: Message): boolean {
  return type === 'alert' || systemKey === 'assignment_posted';
}

function emitAndThrottle(io: SocketServer, throttledRooms: ThrottledRooms, message: Message): void {
  const { roomId, seq, senderId } = message;
  io.to(audiences.notifiedOfChat(roomId))
    .except([audiences.viewers(roomId), audiences.user(senderId)])
    .emit('notification:new', { kind: 'message', roomId, seq });

  throttledRooms.set(roomId, null);
  setTimeout(() => {
    const newestMessage = throttledRooms.get(roomId);
    throttledRooms.delete(roomId);
    if (newestMessage && io.httpServer.listening)
      emitAndThrottle(io, throttledRooms, newestMessage);
  }, THROTTLE_INTERVAL_MS).unref();
}

/** Notifies of a room's first message at once, then of its newest one per throttle interval. */
export function notifyOfMessage(io: SocketServer, { message, audience }: AddressedMessage): void {
  const isPrivate = audience !== audiences.members(message.roomId);
  if (isPrivate || hasOwnNotification(message)) return;

  const throttledRooms = throttledRoomsByServer.get(io) ?? new Map<string, Message | null>();
  throttledRoomsByServer.set(io, throttledRooms);
  if (throttledRooms.has(message.roomId)) throttledRooms.set(message.roomId, message);
  else emitAndThrottle(io, throttledRooms, message);
}
