import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../database/connection';
import { workerHeartbeats } from '../tables';
import { getMaxAttempts, type Job } from './job';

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

/**
 * A job whose last attempt was interrupted has not recorded its failure, and the queue never
 * runs it again. It gets one extra attempt. After that it is deleted: it may cause the crashes.
 */
export async function recoverExhaustedJobs(
  db: Database,
  logger: Logger,
  jobs: readonly Job[],
): Promise<void> {
  const { rows } = await db.execute<{
    id: string;
    name: string;
    attempts: number;
  }>(sql`
    select id, task_identifier as name, attempts from graphile_worker.jobs
    where locked_at is null and attempts >= max_attempts`);
  for (const { id, name, attempts } of rows) {
    const job = jobs.find(candidate => candidate.name === name);
    if (job && attempts <= getMaxAttempts(job)) {
      await db.execute(
        sql`select from graphile_worker.reschedule_jobs(array[${id}::bigint], max_attempts => ${attempts + 1})`,
      );
    } else {
      logger.error({ job: name }, 'Job deleted after repeated interruptions');
      await db.execute(
        sql`select from graphile_worker.complete_jobs(array[${id}::bigint])`,
      );
    }
  }
}

export async function listLockedJobIds(
  db: Database,
  poolId: string,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select id from graphile_worker.jobs where locked_by = ${poolId}`,
  );
  return rows.map(row => row.id);
}

/** Unlocks the jobs of a stopped pool. `succeededJobIds` are deleted with it, so they do not run twice. */
export function releasePoolJobs(
  db: Database,
  poolId: string,
  succeededJobIds: string[],
): Promise<void> {
  return db.transaction(async transaction => {
    await transaction.execute(
      sql`select graphile_worker.force_unlock_workers(array[${poolId}])`,
    );
    await transaction.execute(
      sql`select from graphile_worker.complete_jobs(${sql.param(succeededJobIds)}::bigint[])`,
    );
  });
}
