import { lt } from 'drizzle-orm';
import { defineScheduledJob, HOURLY } from './jobs/job';
import { idempotencyRecords, rateLimits } from './tables';
import { getInstant } from './time/clock';

export const sweepPlatformJob = defineScheduledJob(
  'platform_sweep',
  HOURLY,
  async ({ db, clock }) => {
    await db
      .delete(idempotencyRecords)
      .where(lt(idempotencyRecords.expiresAt, getInstant(clock)));
    // The rate-limit library writes `expire` from the system clock.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
);
