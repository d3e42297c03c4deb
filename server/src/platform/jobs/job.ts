import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../context';
import { SECOND_MS } from '../time/clock';

/** Each queue has its own workers, so long `bulk` jobs never delay `mail` or `default`. */
export type QueueName = 'mail' | 'default' | 'bulk';

export const EVERY_MINUTE = '* * * * *';
export const HOURLY = '17 * * * *';

export interface JobContext extends Context {
  /** Aborted at shutdown. A long job then saves its progress, enqueues itself again and returns. */
  signal: AbortSignal;
  isLastAttempt: boolean;
}

/** A job runs at least once: it is retried after an error or a crash. */
export interface Job<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  queue?: QueueName;
  maxAttempts?: number;
  /** A cron pattern, in UTC. */
  schedule?: string;
  run(context: JobContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt?: string;
  /** A waiting job with the same name and key is replaced. */
  key?: string;
  /** Lower values run first. */
  priority?: number;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function getMaxAttempts(job: Pick<Job, 'maxAttempts'>): number {
  return job.maxAttempts ?? 25;
}

export function defineScheduledJob(
  name: string,
  schedule: string,
  run: (context: JobContext) => Promise<void>,
): Job {
  return { name, schedule, maxAttempts: 3, payload: z.unknown(), run };
}

/** Enqueues inside the transaction of `context`, so the job exists only if that commits. */
export async function enqueueJob<Payload>(
  { db, clock }: Context,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { runAt, key, priority = 0 }: EnqueueOptions = {},
): Promise<void> {
  // The queue runs on the database's clock, so `runAt` is stored as a delay from ours.
  const delaySeconds = runAt
    ? (Date.parse(runAt) - clock.now()) / SECOND_MS
    : 0;
  await db.execute(sql`
    select from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => clock_timestamp() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${getMaxAttempts(job)},
      job_key => ${key ? `${job.name}:${key}` : null},
      priority => ${priority}
    )`);
}
