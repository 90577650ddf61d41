/** The two Redis clients through which nodes share events and rate limits. */
import { once } from 'node:events';
import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import { computeHmac } from '../config/keys';
import type { Settings } from '../config/settings-schema';

/** Nothing is queued or resent: a late event could reach someone who has since lost access. */
const CLIENT_OPTIONS: RedisOptions = {
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  maxRetriesPerRequest: 0,
  socketTimeout: 5000,
  keepAlive: 10_000,
  retryStrategy: attemptCount => Math.min(attemptCount * 100, 1000),
};

/** The Socket.IO adapter discards its commands' promises, whose rejections would be unhandled. */
class RedisClient extends Redis {
  override sendCommand(...args: Parameters<Redis['sendCommand']>): unknown {
    args[0].promise.catch(() => undefined);
    return super.sendCommand(...args);
  }
}

export interface RedisConnection {
  commandClient: Redis;
  subscriberClient: Redis;
  /** Starts every key and channel name, so that installations can share one Redis. */
  keyPrefix: string;
  isReady(): boolean;
  close(): Promise<void>;
}

async function connectClient(url: string, logger: Logger): Promise<Redis> {
  const client = new RedisClient(url, CLIENT_OPTIONS);
  try {
    await once(client, 'ready');
  } catch (error) {
    client.disconnect();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to REDIS_URL: ${message || code}`);
  }
  client.on('error', error => logger.warn({ err: error }, 'Redis connection failed'));
  client.on('ready', () => logger.info('Redis connection restored'));
  return client;
}

/** Returns undefined if `REDIS_URL` is unset. */
export async function connectRedis(
  { REDIS_URL, AUTH_SECRET }: Settings,
  logger: Logger
): Promise<RedisConnection | undefined> {
  if (!REDIS_URL) return undefined;
  const commandClient = await connectClient(REDIS_URL, logger);
  const subscriberClient = await connectClient(REDIS_URL, logger);
  const clients = [commandClient, subscriberClient];
  return {
    commandClient,
    subscriberClient,
    keyPrefix: `halaqa:${computeHmac(Buffer.from(AUTH_SECRET), 'redisKeyPrefix').slice(0, 8)}`,
    isReady: () => clients.every(client => client.status === 'ready'),
    async close() {
      // QUIT is answered after all earlier commands, and fails while disconnected.
      await Promise.all(clients.map(client => client.quit().catch(() => client.disconnect())));
    },
  };
}
