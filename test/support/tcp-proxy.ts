/** A loopback TCP proxy with a stable address, which a test can take offline. */
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

export async function startTcpProxy(getTargetUrl: () => string | undefined) {
  const sockets = new Set<Socket>();
  let isOffline = false;

  const server = createServer({ noDelay: true }, client => {
    const targetUrl = getTargetUrl();
    if (isOffline || !targetUrl) return void client.destroy();
    const upstream = connect({
      port: Number(new URL(targetUrl).port),
      host: '127.0.0.1',
      noDelay: true,
    });
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.on('close', () => sockets.delete(source));
      source.on('error', () => destination.destroy()).pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dropConnections,
    goOffline() {
      isOffline = true;
      dropConnections();
    },
    goOnline() {
      isOffline = false;
    },
    async close() {
      server.close();
      dropConnections();
      await once(server, 'close');
    },
  };
}
