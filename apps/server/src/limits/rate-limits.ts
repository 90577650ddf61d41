/** Rate limits. A lecture hall shares one address, so the per-address limits are loose. */
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from '@halaqa/contract';
import type { RedisConnection } from '../cluster/redis-connection';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

const RATE_LIMITS = {
  passwordAttemptsPerMailbox: { points: 10, duration: 15 * MINUTE_SEC },
  mailsPerMailbox: { points: 5, duration: 15 * MINUTE_SEC },
  joinAttemptsPerUser: { points: 20, duration: 15 * MINUTE_SEC },
  moodleSignInsPerUser: { points: 10, duration: 15 * MINUTE_SEC },
  ticketsPerUser: { points: 10, duration: HOUR_SEC },
  messagesPerUser: { points: 120, duration: MINUTE_SEC },
  remindersPerAssignment: { points: 3, duration: 15 * MINUTE_SEC },
  uploadBytesPerUser: { points: 2 ** 30, duration: HOUR_SEC },
  credentialRequestsPerAddress: { points: 5000, duration: 5 * MINUTE_SEC },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimits {
  /**
   * Counts `points` against `key`. Throws `rate_limited` when that exceeds the limit. Calls with
   * the same `name` and `key` settle in call order, which keeps a socket's sends in order.
   */
  consume(name: RateLimitName, key: string, points?: number): Promise<void>;
  /** Returns one point after a successful attempt, so that only failures count. */
  refund(name: RateLimitName, key: string): Promise<void>;
}

/** With Redis the nodes count together. While it is unreachable, each counts on its own. */
function createLimiter(name: RateLimitName, redis?: RedisConnection): RateLimiterAbstract {
  const localLimiter = new RateLimiterMemory(RATE_LIMITS[name]);
  if (!redis) return localLimiter;
  return new RateLimiterRedis({
    ...RATE_LIMITS[name],
    storeClient: redis.commandClient,
    keyPrefix: `${redis.keyPrefix}:${name}`,
    insuranceLimiter: localLimiter,
  });
}

function throwRateLimited(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new ApiError('rate_limited', { retryAfterSec });
}

export function createRateLimits(redis?: RedisConnection): RateLimits {
  const names = Object.keys(RATE_LIMITS) as RateLimitName[];
  const limiters = Object.fromEntries(
    names.map(name => [name, createLimiter(name, redis)])
  ) as Record<RateLimitName, RateLimiterAbstract>;
  const latestCalls = new Map<string, Promise<void>>();

  return {
    consume(name, key, points = 1) {
      const counterId = `${name}:${key}`;
      // The local fallback can answer before Redis has answered an earlier call.
      const call: Promise<void> = Promise.allSettled([
        limiters[name].consume(key, points),
        latestCalls.get(counterId),
      ]).then(([outcome]) => {
        if (latestCalls.get(counterId) === call) latestCalls.delete(counterId);
        if (outcome.status === 'rejected') throwRateLimited(outcome.reason);
      });
      latestCalls.set(counterId, call);
      return call;
    },
    async refund(name, key) {
      await limiters[name].reward(key);
    },
  };
}
