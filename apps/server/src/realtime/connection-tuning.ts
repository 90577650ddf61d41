/** Batches and bounds what is written to one socket's connection. */
import type { UserSocket } from './socket-route';

/** In UTF-16 code units, which are cheaper to count than bytes. */
const MAX_QUEUED_LENGTH = 2 ** 22;

/** Sends the packets of one Engine.IO flush in a single TCP write. */
export function corkBatchedWrites({ conn }: UserSocket): void {
  const tcpSocket = conn.request.socket;
  conn.on('flush', (packets: unknown[]) => {
    if (packets.length < 2) return;
    tcpSocket.cork();
    conn.once('drain', () => tcpSocket.uncork());
  });
}

/** Engine.IO queues without limit for a client that does not read. A dropped client catches up. */
export function dropSlowReader({ conn }: UserSocket): void {
  const tcpSocket = conn.request.socket;
  let queuedLength = 0;
  conn.on('flush', () => (queuedLength = 0));
  conn.on('packetCreate', (packet: { data?: { length: number } }) => {
    queuedLength += packet.data?.length ?? 0;
    if (queuedLength + tcpSocket.writableLength > MAX_QUEUED_LENGTH) tcpSocket.destroy();
  });
}
