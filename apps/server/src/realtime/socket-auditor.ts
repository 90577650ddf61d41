/** Rechecks this node's sockets against the database, which repairs the effects of lost events. */
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { bindArray, definePreparedQuery } from '../db/database';
import { rooms } from '../features/rooms/tables';
import { audiences, listSubscribedRoomIds } from './audiences';
import type { UserSocket } from './socket-route';
import { disconnectIfStale, loadSubscriptions } from './subscriptions';

const AUDIT_INTERVAL_MS = 30_000;
const NEW_SOCKET_AUDIT_INTERVAL_MS = 1000;
/** Bounds the time for which an audit blocks the event loop. */
const SOCKETS_PER_QUERY = 250;

export interface SocketAuditor {
  /** Checks every socket, and announces the room counters that have moved. */
  auditAllSockets(): Promise<void>;
  stop(): void;
}

const getCounterQuery = definePreparedQuery('room_counters', executor =>
  executor
    .select({ roomId: rooms.id, rev: rooms.rev })
    .from(rooms)
    .where(sql`${rooms.id} = any(${bindArray('roomIds', 'uuid')})`)
);

function describeAudiences(socket: UserSocket): string {
  return [...socket.rooms].join();
}

async function auditBatch(context: ServerContext, sockets: UserSocket[]): Promise<void> {
  const audiencesBefore = sockets.map(describeAudiences);
  const sessionIds = sockets.map(socket => socket.data.sessionId);
  const subscriptions = await loadSubscriptions(context, sessionIds);
  sockets
    // A socket that changed during the query is newer than the query's result.
    .filter((socket, index) => describeAudiences(socket) === audiencesBefore[index])
    .forEach(socket => disconnectIfStale(socket, subscriptions.get(socket.data.sessionId)));
}

async function auditSockets(context: ServerContext, sockets: UserSocket[]): Promise<void> {
  for (let start = 0; start < sockets.length; start += SOCKETS_PER_QUERY) {
    await auditBatch(context, sockets.slice(start, start + SOCKETS_PER_QUERY));
  }
}

export function startSocketAuditor(context: ServerContext): SocketAuditor {
  const { io, db, logger } = context;
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'Socket audit failed');
  let announcedRevs = new Map<string, number>();
  // A membership can change between a handshake's query and its connection, so new sockets are
  // checked once more without waiting for the next full audit.
  const newSockets: UserSocket[] = [];
  io.on('connection', socket => newSockets.push(socket));

  async function announceCounters(): Promise<void> {
    const roomIds = listSubscribedRoomIds(io.sockets.adapter.rooms.keys());
    const counters = await getCounterQuery(db).execute({ roomIds });
    for (const counter of counters) {
      if (announcedRevs.get(counter.roomId) === counter.rev) continue;
      io.local.to(audiences.members(counter.roomId)).emit('room:counter', counter);
      // Lets messages through between the rooms of a busy node.
      await waitForImmediate();
    }
    announcedRevs = new Map(counters.map(({ roomId, rev }) => [roomId, rev]));
  }

  function auditAllSockets(): Promise<void> {
    const sockets = [...io.sockets.sockets.values()];
    return auditSockets(context, sockets).then(announceCounters).catch(logFailure);
  }

  function auditNewSockets(): Promise<void> {
    return auditSockets(context, newSockets.splice(0)).catch(logFailure);
  }

  const timers = [
    setInterval(() => void auditAllSockets(), AUDIT_INTERVAL_MS),
    setInterval(() => void auditNewSockets(), NEW_SOCKET_AUDIT_INTERVAL_MS),
  ];
  return { auditAllSockets, stop: () => timers.forEach(clearInterval) };
}
