/** Rechecks this node's sockets against the database, which repairs the effects of lost events. */
import type { ServerContext } from '../context';
import { audiences } from './audiences';
import type { UserSocket } from './socket-route';
import { disconnectIfStale, loadSubscriptions, type Subscriptions } from './subscriptions';

const AUDIT_INTERVAL_MS = 30_000;
const NEW_SOCKET_AUDIT_INTERVAL_MS = 1000;

export interface SocketAuditor {
  /** Checks every socket, and announces the room counters that have moved. */
  auditAllSockets(): Promise<void>;
  stop(): void;
}

export function startSocketAuditor(context: ServerContext): SocketAuditor {
  const { io } = context;
  let announcedRevs = new Map<string, number>();
  // A membership can change between a handshake's query and its connection, so new sockets are
  // checked once more without waiting for the next full audit.
  const newSockets: UserSocket[] = [];
  io.on('connection', socket => newSockets.push(socket));

  async function auditSockets(sockets: UserSocket[]): Promise<Subscriptions | null> {
    if (sockets.length === 0) return null;
    const describeAudiences = (socket: UserSocket): string => [...socket.rooms].join();
    const audiencesBefore = sockets.map(describeAudiences);
    try {
      const sessionIds = sockets.map(socket => socket.data.sessionId);
      const subscriptions = await loadSubscriptions(context, sessionIds);
      sockets
        // A socket that changed during the query is newer than the query's result.
        .filter((socket, index) => describeAudiences(socket) === audiencesBefore[index])
        .forEach(socket => disconnectIfStale(socket, subscriptions));
      return subscriptions;
    } catch (error) {
      context.logger.warn({ err: error }, 'Socket audit failed');
      return null;
    }
  }

  async function auditAllSockets(): Promise<void> {
    const subscriptions = await auditSockets([...io.sockets.sockets.values()]);
    if (!subscriptions) return;
    for (const [roomId, rev] of subscriptions.revByRoom) {
      if (announcedRevs.get(roomId) === rev) continue;
      io.local.to(audiences.members(roomId)).emit('room:counter', { roomId, rev });
    }
    announcedRevs = subscriptions.revByRoom;
  }

  const timers = [
    setInterval(() => void auditAllSockets(), AUDIT_INTERVAL_MS),
    setInterval(() => void auditSockets(newSockets.splice(0)), NEW_SOCKET_AUDIT_INTERVAL_MS),
  ];
  return { auditAllSockets, stop: () => timers.forEach(clearInterval) };
}
