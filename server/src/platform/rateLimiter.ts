import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { RateLimitError } from './errors';
import { SECOND_MS } from './time/clock';
import { signText } from './tokens';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Shown to the user when the limit is exceeded. */
  message: string;
}

export interface RateLimiter {
  /** Counts one use by `subject`, and throws a 429 past the limit. The count survives a rollback. */
  consume(limit: RateLimit, subject: string): Promise<void>;
}

/** `pool` must not serve transactions: a transaction waiting on its own pool can deadlock it. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  const store = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: Number.MAX_SAFE_INTEGER,
    duration: 1,
  });
  return {
    async consume(limit, subject) {
      // Subjects are addresses and IPs, so only a keyed hash is stored.
      const key = `${limit.name}:${signText(secret, 'rate-limit', subject)}`;
      const usage = await store.consume(key, 1, {
        customDuration: limit.windowMs / SECOND_MS,
      });
      if (usage.consumedPoints > limit.maxCount) {
        throw new RateLimitError(
          limit.message,
          Math.ceil(usage.msBeforeNext / SECOND_MS),
        );
      }
    },
  };
}
