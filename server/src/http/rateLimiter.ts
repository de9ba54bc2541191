import type pg from 'pg';
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { TooManyRequestsError } from './errors.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, outside the caller's transaction, so a limit holds across processes. */
export interface RateLimiter {
  /** Counts one attempt for `key`, and throws a 429 error past the limit. */
  consumeAttempt(limit: RateLimit, key: string): Promise<void>;
  refundAttempt(limit: RateLimit, key: string): Promise<void>;
}

export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const detail = `${limiter.keyPrefix} is limited to ${limiter.points} in ${limiter.duration} seconds`;
    throw new TooManyRequestsError('rate_limited', detail, rejection.msBeforeNext);
  }
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  function createLimiter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }

  return {
    consumeAttempt: (limit, key) => consumePoint(createLimiter(limit), key),
    async refundAttempt(limit, key) {
      await createLimiter(limit).reward(key);
    },
  };
}
