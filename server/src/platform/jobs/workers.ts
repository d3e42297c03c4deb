import { EventEmitter, setMaxListeners } from 'node:events';
import {
  parseCronItems,
  run,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Context } from '../context';
import { createDatabase, createPool } from '../database/connection';
import type { StopFunction } from '../module';
import type { Job, QueueName } from './job';
import { silentQueueLogger } from './queueLogger';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  recoverAbandonedJobs,
} from './recovery';

const CONCURRENCY: Record<QueueName, number> = { mail: 4, default: 8, bulk: 4 };
const QUEUE_CONNECTION_COUNT = 6;

export function buildTaskList(
  context: Context,
  jobs: readonly Job[],
  signal: AbortSignal,
): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = async (payload, helpers) => {
      const isLastAttempt = helpers.job.attempts >= helpers.job.max_attempts;
      try {
        await job.run(
          { ...context, signal, isLastAttempt },
          job.payload.parse(payload),
        );
      } catch (error) {
        context.logger.error(
          { error, job: job.name, attempt: helpers.job.attempts },
          'Job failed',
        );
        // Returning deletes the job. Otherwise the queue would keep its payload indefinitely.
        if (!isLastAttempt) {
          // The queue stores the message, and the original can hold personal data.
          throw new Error(`Job ${job.name} failed; see the server log`);
        }
      }
    };
  }
  return taskList;
}

function buildCronItems(jobs: readonly Job[]) {
  return parseCronItems(
    jobs.flatMap(({ name, schedule }) =>
      schedule
        ? [
            {
              task: name,
              match: schedule,
              options: { jobKey: name, maxAttempts: 3, backfillPeriod: 0 },
            },
          ]
        : [],
    ),
  );
}

export async function startWorkers(
  context: Context,
  jobs: readonly Job[],
): Promise<StopFunction> {
  const { logger, settings } = context;
  // A separate pool keeps heartbeats on time when operations use every other connection.
  const pgPool = createPool(
    settings.DATABASE_URL,
    QUEUE_CONNECTION_COUNT,
    logger,
  );
  const db = createDatabase(pgPool);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const poolIds: string[] = [];

  const runners = await Promise.all(
    Object.entries(CONCURRENCY).map(([queueName, concurrency]) => {
      const queueJobs = jobs.filter(
        job => (job.queue ?? 'default') === queueName,
      );
      const events: WorkerEvents = new EventEmitter();
      events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
      return run({
        pgPool,
        concurrency,
        events,
        pollInterval: 1000,
        noHandleSignals: true,
        logger: silentQueueLogger,
        taskList: buildTaskList(context, queueJobs, shutdown.signal),
        parsedCronItems: buildCronItems(queueJobs),
      });
    }),
  );

  const heartbeatTimer = setInterval(async () => {
    try {
      await recordHeartbeats(db, poolIds);
      await recoverAbandonedJobs(db);
    } catch (error) {
      logger.warn({ error }, 'Worker heartbeat failed');
    }
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    const stopped = Promise.all(runners.map(runner => runner.stop()));
    shutdown.abort();
    await stopped;
    clearInterval(heartbeatTimer);
    await pgPool.end();
  };
}
