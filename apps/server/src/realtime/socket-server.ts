/** The Socket.IO server: authenticates handshakes and dispatches events to their routes. */
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { LIMITS } from '@halaqa/contract';
import { startOutageRecovery } from '../cluster/outage-recovery';
import { createRedisAdapter } from '../cluster/redis-adapter';
import type { RedisConnection } from '../cluster/redis-connection';
import type { ServerContext } from '../context';
import { convertToApiError } from '../http/error-conversion';
import type { Metrics } from '../operations/metrics';
import { corkBatchedWrites, dropSlowReaders } from './connection-tuning';
import { createEventDispatcher } from './event-dispatcher';
import { createHandshakeHandler } from './handshake';
import { startSocketAuditor } from './socket-auditor';
import type { SocketRoute, SocketServer, UserSocket } from './socket-route';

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
  const acceptHandshake = createHandshakeHandler(context);
  io.attach(httpServer);
  io.use((socket, next) => {
    acceptHandshake(socket).then(
      () => next(),
      (error: unknown) => next(new Error(convertToApiError(error, context.logger).code))
    );
  });
  corkBatchedWrites(io);
  dropSlowReaders(io);
  io.on('connection', socket => dispatcher.attach(socket));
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
