/** Batches and bounds what is written to each socket's connection. */
import type { SocketServer, UserSocket } from './socket-route';

type Connection = UserSocket['conn'];

/** In UTF-16 code units, which are cheaper to count than bytes. */
const MAX_QUEUED_LENGTH = 2 ** 22;

/** Sends the packets of one Engine.IO flush in a single TCP write. */
export function corkBatchedWrites(io: SocketServer): void {
  io.engine.on('flush', (connection: Connection, packets: unknown[]) => {
    if (packets.length < 2) return;
    const tcpSocket = connection.request.socket;
    tcpSocket.cork();
    connection.once('drain', () => tcpSocket.uncork());
  });
}

function limitQueueUntilFlush(connection: Connection): void {
  const tcpSocket = connection.request.socket;
  let queuedLength = tcpSocket.writableLength;
  function countPacket(packet: { data?: { length: number } }): void {
    queuedLength += packet.data?.length ?? 0;
    if (queuedLength > MAX_QUEUED_LENGTH) tcpSocket.destroy();
  }
  connection.on('packetCreate', countPacket);
  connection.once('flush', () => connection.off('packetCreate', countPacket));
}

/** Engine.IO queues without limit for a client that does not read. A dropped client catches up. */
export function dropSlowReaders(io: SocketServer): void {
  io.engine.on('drain', (connection: Connection) => {
    const isWriteBlocked = connection.request.socket.writableLength > 0;
    if (isWriteBlocked) limitQueueUntilFlush(connection);
  });
}
