/** The Socket.IO server: authenticates handshakes and dispatches events to their routes. */
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { ApiError, LIMITS, parseInput, type Ack } from '@halaqa/contract';
import type { ServerContext } from '../context';
import { verifyAccessToken } from '../features/accounts/access-tokens';
import { convertToApiError } from '../http/error-conversion';
import { audiences } from './audiences';
import { startSocketAuditor } from './socket-auditor';
import type { SocketRoute, SocketServer, UserSocket } from './socket-route';
import { listNotificationAudiences, loadSubscriptions } from './subscriptions';

export function createSocketServer(): SocketServer {
  return new Server({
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

/** Sends the packets of one Engine.IO flush in a single TCP write. */
function corkBatchedWrites({ conn }: UserSocket): void {
  const tcpSocket = conn.request.socket;
  conn.on('flush', (packets: unknown[]) => {
    if (packets.length < 2) return;
    tcpSocket.cork();
    conn.once('drain', () => tcpSocket.uncork());
  });
}

async function dispatchEvent(
  context: ServerContext,
  socket: UserSocket,
  route: SocketRoute,
  args: unknown[]
): Promise<void> {
  let ack: Ack;
  try {
    ack = { ok: true, ...(await route.handle(socket, parseInput(route.schema, args[0]))) };
  } catch (error) {
    ack = { ok: false, error: convertToApiError(error, context.logger).toPayload() };
  }
  const callback = args.at(-1);
  if (typeof callback === 'function') (callback as (ack: Ack) => void)(ack);
}

/** Closing the returned handle also closes `httpServer`. */
export function serveSockets(
  context: ServerContext,
  httpServer: HttpServer,
  routes: SocketRoute[]
): { close(): Promise<void> } {
  const { io } = context;
  io.attach(httpServer);
  io.use((socket, next) => {
    acceptHandshake(context, socket).then(
      () => next(),
      (error: unknown) => next(new Error(convertToApiError(error, context.logger).code))
    );
  });
  io.on('connection', socket => {
    corkBatchedWrites(socket);
    for (const route of routes) {
      socket.on(route.event, (...args) => void dispatchEvent(context, socket, route, args));
    }
  });
  const auditor = startSocketAuditor(context);

  return {
    async close() {
      auditor.stop();
      await io.close();
    },
  };
}
