import { parseCronItems, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { createDatabase, createPool } from '../database/connection';
import { isTransientError } from '../database/transientErrors';
import type { StopFunction } from '../module';
import type { Job, QueueName } from './job';
import { silentQueueLogger } from './queueLogger';
import { startQueueRunner } from './queueRunner';
import { superviseRunners } from './supervisor';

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
        // Returning deletes the job. In an outage it could not record its failure, so it is kept.
        if (!isLastAttempt || isTransientError(error)) {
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
    jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule
        ? [
            {
              task: name,
              match: schedule,
              options: { jobKey: name, maxAttempts, backfillPeriod: 0 },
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

  const runners = await Promise.all(
    Object.entries(CONCURRENCY).map(([queueName, concurrency]) => {
      const queueJobs = jobs.filter(
        job => (job.queue ?? 'default') === queueName,
      );
      return startQueueRunner(db, signal => ({
        pgPool,
        concurrency,
        pollInterval: 1000,
        noHandleSignals: true,
        logger: silentQueueLogger,
        taskList: buildTaskList(context, queueJobs, signal),
        parsedCronItems: buildCronItems(queueJobs),
      }));
    }),
  );
  const stopRunners = superviseRunners({ db, logger }, runners, jobs);

  return async () => {
    await stopRunners();
    await pgPool.end();
  };
}
