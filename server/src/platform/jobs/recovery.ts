import { sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { workerHeartbeats } from '../tables';

export const HEARTBEAT_INTERVAL_MS = 5000;

const STALE_BEFORE = sql`now() - interval '30 seconds'`;

export async function recordHeartbeats(
  db: Database,
  poolIds: string[],
): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values(poolIds.map(poolId => ({ poolId, seenAt: sql`now()` })))
    .onConflictDoUpdate({
      target: workerHeartbeats.poolId,
      set: { seenAt: sql`now()` },
    });
}

/** Unlocks the jobs of crashed workers, which the queue alone would keep for four hours. */
export async function recoverAbandonedJobs(db: Database): Promise<void> {
  await db
    .delete(workerHeartbeats)
    .where(sql`${workerHeartbeats.seenAt} < ${STALE_BEFORE}`);
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < ${STALE_BEFORE}
      except select pool_id from ${workerHeartbeats}
    ))`);
}
