/** The Socket.IO server: authenticates handshakes and dispatches events to their routes. */
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { ApiError, LIMITS } from '@halaqa/contract';
import { startOutageRecovery } from '../cluster/outage-recovery';
import { createRedisAdapter } from '../cluster/redis-adapter';
import type { RedisConnection } from '../cluster/redis-connection';
import type { ServerContext } from '../context';
import { verifyAccessToken } from '../features/accounts/access-tokens';
import { convertToApiError } from '../http/error-conversion';
import type { Metrics } from '../operations/metrics';
import { audiences } from './audiences';
import { corkBatchedWrites, dropSlowReader } from './connection-tuning';
import { createEventDispatcher } from './event-dispatcher';
import { startSocketAuditor } from './socket-auditor';
import type { SocketRoute, SocketServer, UserSocket } from './socket-route';
import { listNotificationAudiences, loadSubscriptions } from './subscriptions';

const HANDSHAKE_TIMEOUT_MS = 15_000;

export function createSocketServer(redis?: RedisConnection): SocketServer {
  return new Server({
    adapter: redis && createRedisAdapter(redis),
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.maxJsonBytes,
  });
}

async function acceptHandshake(context: ServerContext, socket: UserSocket): Promise<void> {
  const { userId, sessionId } = await verifyAccessToken(context, socket.handshake.auth.token);
  const subscriptions = await loadSubscriptions(context, [sessionId]);
  const roomIds = subscriptions.roomIdsBySession.get(sessionId);
  if (!roomIds) throw new ApiError('unauthorized');
  socket.data = { userId, sessionId };
  await socket.join([
    audiences.user(userId),
    audiences.session(sessionId),
    ...roomIds.map(audiences.members),
    ...listNotificationAudiences(subscriptions, sessionId),
  ]);
}

interface SocketOptions {
  routes: SocketRoute[];
  metrics: Metrics;
  redis?: RedisConnection;
}

/** Closes the connection once its queued packets, such as acks, have been written. */
function flushAndClose(socket: UserSocket): Promise<unknown> {
  return new Promise(resolve => {
    socket.once('disconnect', resolve);
    socket.conn.close();
  });
}

export function serveSockets(
  context: ServerContext,
  httpServer: HttpServer,
  { routes, metrics, redis }: SocketOptions
): { close(): Promise<void> } {
  const { io } = context;
  const dispatcher = createEventDispatcher(context, routes, metrics);
  io.attach(httpServer);
  io.use((socket, next) => {
    acceptHandshake(context, socket).then(
      () => next(),
      (error: unknown) => next(new Error(convertToApiError(error, context.logger).code))
    );
  });
  io.on('connection', socket => {
    corkBatchedWrites(socket);
    dropSlowReader(socket);
    dispatcher.attach(socket);
  });
  const auditor = startSocketAuditor(context);
  const outageRecovery = redis && startOutageRecovery(context, redis, auditor);

  return {
    async close() {
      auditor.stop();
      await Promise.all([dispatcher.drain(), outageRecovery?.stop()]);
      await Promise.all([...io.sockets.sockets.values()].map(flushAndClose));
      await io.close();
    },
  };
}
