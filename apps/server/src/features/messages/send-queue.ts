/** One queue per room. It keeps sends in arrival order and commits those that wait as a batch. */
import { LRUCache } from 'lru-cache';
import type { Message } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import {
  commitOptimistically,
  commitUnderLock,
  getSendKey,
  type AccessSnapshot,
  type SendResults,
} from './send-batch';
import type { Send } from './send-validation';

const MAX_BATCH_SIZE = 200;
const MAX_CACHED_MEMBERSHIPS = 200_000;

interface QueuedSend {
  send: Send;
  resolve(message: Message): void;
  reject(error: unknown): void;
}

export interface SendQueue {
  /** Resolves after the message is committed and announced. */
  enqueue(send: Send): Promise<Message>;
}

export function createSendQueue(context: ServerContext): SendQueue {
  const queuesByRoom = new Map<string, QueuedSend[]>();
  const snapshots = new LRUCache<string, AccessSnapshot>({
    maxSize: MAX_CACHED_MEMBERSHIPS,
    sizeCalculation: snapshot => snapshot.membershipsByUser.size,
  });

  async function commitBatch(roomId: string, sends: Send[]): Promise<SendResults> {
    const cached = snapshots.get(roomId);
    const optimisticResults = cached && (await commitOptimistically(context, cached, sends));
    if (optimisticResults) return optimisticResults;
    const { snapshot, results } = await commitUnderLock(context, roomId, sends);
    snapshots.set(roomId, snapshot);
    return results;
  }

  async function drainQueue(roomId: string, queue: QueuedSend[]): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const sends = batch.map(item => item.send);
        const results = await commitBatch(roomId, sends);
        for (const item of batch) {
          const result = results.get(getSendKey(item.send));
          if (!result || result instanceof Error) item.reject(result);
          else item.resolve(result);
        }
      } catch (error) {
        for (const item of batch) item.reject(error);
      }
    }
    queuesByRoom.delete(roomId);
  }

  return {
    enqueue: send =>
      new Promise((resolve, reject) => {
        const item = { send, resolve, reject };
        const runningQueue = queuesByRoom.get(send.roomId);
        if (runningQueue) {
          runningQueue.push(item);
          return;
        }
        const queue = [item];
        queuesByRoom.set(send.roomId, queue);
        void drainQueue(send.roomId, queue);
      }),
  };
}
