/**
 * Queues a room's changes on this node. They run one at a time anyway, and a class that waited for
 * the room's lock in the database would hold every connection of the pool.
 */
import createLimiter, { type LimitFunction } from 'p-limit';

/** One holds the lock while the next has already begun to wait for it. */
const TRANSACTIONS_PER_ROOM = 2;

const queuesByRoom = new Map<string, { limit: LimitFunction; length: number }>();

export async function queueRoomChange<Result>(
  roomId: string,
  run: () => Promise<Result>
): Promise<Result> {
  const queue = queuesByRoom.get(roomId) ?? {
    limit: createLimiter(TRANSACTIONS_PER_ROOM),
    length: 0,
  };
  queuesByRoom.set(roomId, queue);
  queue.length += 1;
  try {
    return await queue.limit(run);
  } finally {
    queue.length -= 1;
    if (queue.length === 0) queuesByRoom.delete(roomId);
  }
}
