/** Rate limits. A lecture hall shares one address, so the per-address limits are loose. */
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '@halaqa/contract';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

const RATE_LIMITS = {
  passwordAttemptsPerMailbox: { points: 10, duration: 15 * MINUTE_SEC },
  mailsPerMailbox: { points: 5, duration: 15 * MINUTE_SEC },
  joinAttemptsPerUser: { points: 20, duration: 15 * MINUTE_SEC },
  ticketsPerUser: { points: 10, duration: HOUR_SEC },
  messagesPerUser: { points: 120, duration: MINUTE_SEC },
  remindersPerAssignment: { points: 3, duration: 15 * MINUTE_SEC },
  uploadBytesPerUser: { points: 2 ** 30, duration: HOUR_SEC },
  credentialRequestsPerAddress: { points: 5000, duration: 5 * MINUTE_SEC },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimits {
  /** Counts `points` against `key`. Throws `rate_limited` when that exceeds the limit. */
  consume(name: RateLimitName, key: string, points?: number): Promise<void>;
  /** Returns one point after a successful attempt, so that only failures count. */
  refund(name: RateLimitName, key: string): Promise<void>;
}

export function createRateLimits(): RateLimits {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [name, new RateLimiterMemory(limit)])
  ) as Record<RateLimitName, RateLimiterMemory>;

  return {
    async consume(name, key, points = 1) {
      try {
        await limiters[name].consume(key, points);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError('rate_limited', { retryAfterSec });
      }
    },
    async refund(name, key) {
      await limiters[name].reward(key);
    },
  };
}
