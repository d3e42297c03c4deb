import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import { runOnce } from 'graphile-worker';
import pg from 'pg';
import { afterAll, inject, vi } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../../dev/server/databases';
import {
  createDevServices,
  DEV_ENVIRONMENT,
} from '../../../dev/server/devServices';
import { startInbox } from '../../../dev/server/inbox/inbox';
import { grantCredits } from '../../../server/src/modules/credits';
import {
  addMember,
  createMemberContext,
} from '../../../server/src/modules/workspaces';
import { silentQueueLogger } from '../../../server/src/platform/jobs/queueLogger';
import { buildTaskList } from '../../../server/src/platform/jobs/workers';
import { parseSettings } from '../../../server/src/platform/settings';
import { JOBS } from '../../../server/src/registry';
import { startServer } from '../../../server/src/server';
import {
  createWorkspaceOwner,
  selectWorkspace,
  signInUser,
} from './testAccounts';
import { createTestClient } from './testClient';

async function restoreDatabase(databaseName, dump) {
  const databaseUrl = await ensureDatabase(databaseName);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return databaseUrl;
}

/**
 * Starts the real server on its own database and SMTP inbox, until the test file ends.
 * Call it at the top level of the file. Jobs run only in `runJobs`, unless
 * `environment.ROLE` is `all`. With `dump`, the database starts as that SQL.
 */
export async function startTestServer({ environment, services, dump } = {}) {
  const databaseName = `worksprig_test_${randomUUID().slice(0, 8)}`;
  const inbox = await startInbox();
  const DATABASE_URL = dump
    ? await restoreDatabase(databaseName, dump)
    : await ensureDatabase(databaseName, inject('templateName'));
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const settings = parseSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL,
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: inbox.smtpUrl,
    ROLE: 'web',
    ...environment,
  });

  let frozenTimeMs;
  const clock = { now: () => frozenTimeMs ?? Date.now() };
  const { context, stop } = await startServer(settings, {
    ...createDevServices(settings),
    startingCredits: 0,
    clock,
    ...services,
  });
  const pgPool = context.db.$client;
  const { signal } = new AbortController();

  afterAll(async () => {
    await stop();
    await inbox.close();
    await dropDatabase(databaseName);
  });

  async function attachContext(account) {
    const actor = {
      userId: account.user.id,
      timeZone: account.user.timeZone,
      caller: 'app',
    };
    return {
      ...account,
      context: await createMemberContext(
        { ...context, actor },
        account.workspace.id,
      ),
    };
  }

  const server = {
    url,
    context,
    inbox,
    guest: createTestClient(url),

    async query(text, values) {
      return (await pgPool.query(text, values)).rows;
    },

    /** Runs due jobs, and the jobs that they enqueue, until none is left. */
    async runJobs() {
      await runOnce({
        pgPool,
        noHandleSignals: true,
        logger: silentQueueLogger,
        taskList: buildTaskList(context, JOBS, signal),
      });
    },

    /** Runs every cron job once, then the due jobs. */
    async runScheduledJobs() {
      for (const job of JOBS.filter(({ schedule }) => schedule)) {
        await job.run({ ...context, signal, isLastAttempt: false }, {});
      }
      await server.runJobs();
    },

    /** Freezes the clock at `instant`. Jobs scheduled up to then become due. */
    async setTime(instant) {
      const shiftMs = new Date(instant).getTime() - clock.now();
      frozenTimeMs = new Date(instant).getTime();
      await server.query(
        `select from graphile_worker.jobs as job, graphile_worker.reschedule_jobs(array[job.id], job.run_at - $1 * interval '1 ms')
         where job.run_at > now()`,
        [shiftMs],
      );
    },

    advanceTime(durationMs) {
      return server.setTime(clock.now() + durationMs);
    },

    /** Delivers queued mail, and returns all that `recipient` has received, oldest first. */
    async readMail(recipient) {
      await server.runJobs();
      return inbox.messages.filter(message => message.recipient === recipient);
    },

    /** Returns the message to `recipient` that `trigger` causes. */
    async readNextMail(recipient, trigger) {
      const previousCount = (await server.readMail(recipient)).length;
      await trigger();
      return vi.waitUntil(
        async () => (await server.readMail(recipient))[previousCount],
        { timeout: 10_000 },
      );
    },

    signIn: options => signInUser(server, options),

    async createOwner({ credits, ...options } = {}) {
      // A table-driven file signs in more often than one IP may.
      await server.query(`delete from rate_limits where key like 'code-%ip:%'`);
      const owner = await attachContext(
        await createWorkspaceOwner(server, options),
      );
      if (credits) {
        await grantCredits(owner.context, credits);
      }
      return owner;
    },

    async createMember(owner, options) {
      const account = await signInUser(server, {
        name: 'Max Member',
        ...options,
      });
      await addMember(owner.context, account.user.id);
      return attachContext(selectWorkspace(server, account, owner.workspace));
    },
  };
  return server;
}
