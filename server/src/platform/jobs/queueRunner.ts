import { EventEmitter, setMaxListeners } from 'node:events';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Database } from '../database/connection';
import {
  HEARTBEAT_INTERVAL_MS,
  listLockedJobIds,
  releasePoolJobs,
} from './recovery';

export interface QueueRunner {
  poolId: string;
  getStatus(): 'running' | 'stopping' | 'stopped';
  /** Whether a lost connection may have left a job locked that this runner is not running. */
  hasStrandedJobs(): Promise<boolean>;
  startReplacement(): Promise<QueueRunner>;
  /** Takes no more jobs, aborts the signal of the running ones, and waits for them. */
  stop(): Promise<void>;
  /** Call it after `stop`, to release what is still locked. */
  releaseJobs(): Promise<void>;
}

/**
 * The queue does not repeat a fetch or a result write that lost its connection, and it unlocks
 * jobs only by pool. So a runner tracks its results, and is replaced when one of them is lost.
 */
export async function startQueueRunner(
  db: Database,
  buildOptions: (signal: AbortSignal) => RunnerOptions,
): Promise<QueueRunner> {
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const unconfirmedResults = new Map<
    string,
    { isSuccess: boolean; finishedAtMs: number }
  >();
  let poolId = '';
  let hasFetchFailed = false;
  let status: ReturnType<QueueRunner['getStatus']> = 'running';
  let stopping: Promise<void> | undefined;

  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => {
    poolId = workerPool.id;
  });
  events.on('worker:getJob:error', () => {
    hasFetchFailed = true;
  });
  events.on('job:start', ({ job }) => unconfirmedResults.delete(job.id));
  events.on('job:complete', ({ job, error }) =>
    unconfirmedResults.set(job.id, {
      isSuccess: !error,
      finishedAtMs: performance.now(),
    }),
  );
  const runner = await run({ ...buildOptions(shutdown.signal), events });

  async function stopRunner() {
    status = 'stopping';
    // It rejects when the queue has already stopped itself, which is the same outcome.
    const stopped = Promise.allSettled([runner.stop()]);
    shutdown.abort();
    await stopped;
    status = 'stopped';
  }

  return {
    poolId,
    getStatus: () => status,
    async hasStrandedJobs() {
      const overdueBeforeMs = performance.now() - HEARTBEAT_INTERVAL_MS;
      const lockedJobIds = await listLockedJobIds(db, poolId);
      for (const [jobId, { finishedAtMs }] of unconfirmedResults) {
        if (finishedAtMs < overdueBeforeMs) {
          if (lockedJobIds.includes(jobId)) {
            return true;
          }
          unconfirmedResults.delete(jobId);
        }
      }
      return hasFetchFailed;
    },
    startReplacement: () => startQueueRunner(db, buildOptions),
    stop: () => (stopping ??= stopRunner()),
    releaseJobs: () =>
      releasePoolJobs(
        db,
        poolId,
        [...unconfirmedResults].flatMap(([jobId, { isSuccess }]) =>
          isSuccess ? [jobId] : [],
        ),
      ),
  };
}
