/** Relays Socket.IO events and audience changes between nodes. */
import { RedisAdapter } from '@socket.io/redis-adapter';
import type { Namespace } from 'socket.io';
import type { RedisConnection } from './redis-connection';

type Selection = Parameters<RedisAdapter['addSockets']>[0];

function restrictToThisNode(selection: Selection): Selection {
  return { ...selection, flags: { ...selection.flags, local: true } };
}

/**
 * `RedisAdapter` changes even this node's sockets only when its request returns from Redis. This
 * one changes them at once, so that the next event respects the change, also while Redis is down.
 */
class LocalFirstRedisAdapter extends RedisAdapter {
  override addSockets(selection: Selection, audiences: string[]): void {
    super.addSockets(restrictToThisNode(selection), audiences);
    super.addSockets(selection, audiences);
  }

  override delSockets(selection: Selection, audiences: string[]): void {
    super.delSockets(restrictToThisNode(selection), audiences);
    super.delSockets(selection, audiences);
  }

  override disconnectSockets(selection: Selection, closeConnection: boolean): void {
    super.disconnectSockets(restrictToThisNode(selection), closeConnection);
    super.disconnectSockets(selection, closeConnection);
  }
}

export function createRedisAdapter(redis: RedisConnection): (namespace: Namespace) => RedisAdapter {
  const { commandClient, subscriberClient, keyPrefix: key } = redis;
  // Socket.IO calls this with `new`, so it cannot be an arrow function.
  return function (namespace) {
    return new LocalFirstRedisAdapter(namespace, commandClient, subscriberClient, { key });
  };
}
