import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Database } from '../database/connection';
import { isTransientError } from '../database/transientErrors';
import type { StopFunction } from '../module';
import type { Job } from './job';
import type { QueueRunner } from './queueRunner';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  recoverAbandonedJobs,
  recoverExhaustedJobs,
} from './recovery';

// After a database outage every heartbeat is stale, and live workers need time to write theirs.
const HEARTBEAT_COUNT_BEFORE_RECOVERY = 3;

async function replaceFaultyRunners(runners: Set<QueueRunner>): Promise<void> {
  for (const runner of [...runners]) {
    const status = runner.getStatus();
    if (status === 'stopped') {
      await runner.releaseJobs();
      runners.delete(runner);
    } else if (status === 'running' && (await runner.hasStrandedJobs())) {
      runners.add(await runner.startReplacement());
      // Not awaited: heartbeats must continue while its jobs finish.
      runner.stop();
    }
  }
}

/** Writes the heartbeats of `initialRunners` and recovers stranded jobs. The result stops them. */
export function superviseRunners(
  { db, logger }: { db: Database; logger: Logger },
  initialRunners: QueueRunner[],
  jobs: readonly Job[],
): StopFunction {
  const runners = new Set(initialRunners);
  const loopController = new AbortController();
  let isStopping = false;

  // The queue does not await the write of a job's result, so its failure would end the process.
  function handleUnhandledRejection(error: unknown) {
    if (!isTransientError(error)) {
      throw error;
    }
    logger.warn({ error }, 'A job result was not written');
  }

  async function runHeartbeatLoop() {
    const { signal } = loopController;
    let heartbeatCount = 0;
    while (
      await sleep(HEARTBEAT_INTERVAL_MS, true, { signal }).catch(() => false)
    ) {
      try {
        await recordHeartbeats(
          db,
          [...runners].map(runner => runner.poolId),
        );
        if (!isStopping) {
          await replaceFaultyRunners(runners);
        }
        if (++heartbeatCount >= HEARTBEAT_COUNT_BEFORE_RECOVERY) {
          await recoverAbandonedJobs(db);
          await recoverExhaustedJobs(db, logger, jobs);
        }
      } catch (error) {
        heartbeatCount = 0;
        logger.warn({ error }, 'Worker heartbeat failed');
      }
    }
  }

  process.on('unhandledRejection', handleUnhandledRejection);
  const heartbeatLoop = runHeartbeatLoop();

  return async () => {
    isStopping = true;
    await Promise.all([...runners].map(runner => runner.stop()));
    loopController.abort();
    await heartbeatLoop;
    for (const runner of runners) {
      // The last heartbeat may have started a replacement.
      await runner.stop();
      await runner
        .releaseJobs()
        .catch(error => logger.warn({ error }, 'Jobs were not released'));
    }
    process.off('unhandledRejection', handleUnhandledRejection);
  };
}
