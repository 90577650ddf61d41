/** A Node HTTP server with bounded requests and a draining shutdown. */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { LIMITS } from '@halaqa/contract';

const TIMEOUTS = {
  // A transfer on a slow network may take any time; only a stalled connection times out.
  requestTimeout: 0,
  headersTimeout: 30_000,
  // Longer than a proxy keeps an idle connection, so that it never reuses a closing one.
  keepAliveTimeout: 75_000,
};
const STALLED_CONNECTION_TIMEOUT_MS = 120_000;
const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 50;
/** Every device reconnects at once after a restart. The kernel caps this at `somaxconn`. */
const LISTEN_BACKLOG = 4096;
const MAX_UNANSWERED_BODY_BYTES = 2 * LIMITS.maxFileBytes;

export interface HttpServer {
  nodeServer: Server;
  /** Resolves with the server's URL. */
  listen(host: string, port: number): Promise<string>;
  /** Stops listening and waits for the open connections, which it destroys after a timeout. */
  close(): Promise<void>;
}

/** Routes refuse large bodies earlier. This bounds what a parser skips, such as a preamble. */
function limitBodySize(request: IncomingMessage, response: ServerResponse): void {
  let receivedBytes = 0;
  // A data listener would start the flow, so it is added only once the route reads.
  request.once('resume', () =>
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes > MAX_UNANSWERED_BODY_BYTES && !response.headersSent) request.destroy();
    })
  );
}

export function createHttpServer(fetch: Parameters<typeof getRequestListener>[0]): HttpServer {
  const handleRequest = getRequestListener(fetch);
  const nodeServer = createServer(TIMEOUTS, (request, response) => {
    // Per request, because a server-wide timeout would give each WebSocket a timer as well.
    request.setTimeout(STALLED_CONNECTION_TIMEOUT_MS);
    limitBodySize(request, response);
    void handleRequest(request, response);
  });
  // `closeAllConnections` omits WebSocket connections.
  const connections = new Set<Socket>();
  nodeServer.on('connection', connection => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });

  return {
    nodeServer,
    async listen(host, requestedPort) {
      await once(nodeServer.listen(requestedPort, host, LISTEN_BACKLOG), 'listening');
      const { address, family, port } = nodeServer.address() as AddressInfo;
      return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
    },
    async close() {
      const idleTimer = setInterval(
        () => nodeServer.closeIdleConnections(),
        DRAIN_POLL_INTERVAL_MS
      );
      const drainTimer = setTimeout(() => {
        for (const connection of connections) connection.destroy();
      }, DRAIN_TIMEOUT_MS);
      await once(nodeServer.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
