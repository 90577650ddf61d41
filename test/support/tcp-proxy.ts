/** A loopback TCP proxy with a stable address, in which a test can cause network faults. */
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Transform } from 'node:stream';

const REQUEST_LINE = /^([A-Z]+ \/\S*) HTTP\/1\.1\r\n/;

/** An HTTP status to answer with, or `lose-response` to forward the request and discard its response. */
type Fault = number | 'lose-response' | undefined;

function createFilter(shouldForward: (chunk: Buffer) => boolean) {
  return new Transform({
    transform: (chunk, _encoding, callback) =>
      callback(null, shouldForward(chunk) ? chunk : undefined),
  });
}

export async function startTcpProxy(getTargetUrl: () => string | undefined) {
  const sockets = new Set<Socket>();
  /** Client sockets that receive nothing more. */
  const stalledSockets = new WeakSet<Socket>();
  let isRefusing = false;
  let chooseFault: ((request: string) => Fault) | undefined;

  function shouldForwardRequest(client: Socket, chunk: Buffer) {
    const request = chooseFault && REQUEST_LINE.exec(chunk.toString('latin1', 0, 2000))?.[1];
    const fault = request && chooseFault(request);
    if (fault === 'lose-response') stalledSockets.add(client);
    if (typeof fault === 'number') {
      stalledSockets.add(client);
      client.end(`HTTP/1.1 ${fault} Fault\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`);
    }
    return !client.writableEnded;
  }

  const server = createServer({ noDelay: true }, client => {
    const targetUrl = getTargetUrl();
    if (isRefusing || !targetUrl) return void client.destroy();
    const upstream = connect({
      port: Number(new URL(targetUrl).port),
      host: '127.0.0.1',
      noDelay: true,
    });
    for (const [source, destination, shouldForward] of [
      [client, upstream, chunk => shouldForwardRequest(client, chunk)],
      [upstream, client, () => !stalledSockets.has(client)],
    ]) {
      sockets.add(source);
      source.on('close', () => sockets.delete(source));
      source.on('error', () => destination.destroy());
      source.pipe(createFilter(shouldForward)).pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dropConnections,
    /** The open connections stay open and still reach the server, but receive nothing more. */
    loseResponses: () => sockets.forEach(socket => stalledSockets.add(socket)),
    /** The open connections keep working. */
    refuseNewConnections: () => void (isRefusing = true),
    /** Calls `handler` for each HTTP request, as in `GET /rooms`. Without one, stops doing so. */
    interceptRequests: (handler?: typeof chooseFault) => void (chooseFault = handler),
    /** Returns an array that receives each later HTTP request. Replaces any interception. */
    recordRequests() {
      const requests: string[] = [];
      chooseFault = request => void requests.push(request);
      return requests;
    },
    goOffline() {
      isRefusing = true;
      dropConnections();
    },
    goOnline() {
      isRefusing = false;
    },
    async close() {
      server.close();
      dropConnections();
      await once(server, 'close');
    },
  };
}
