import { requestSignInCode } from '@worksprig/core/accounts';
import { getHealth } from '@worksprig/core/health';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  recordHeartbeats,
  recoverAbandonedJobs,
  recoverExhaustedJobs,
} from '../../../server/src/platform/jobs/recovery';
import { MINUTE_MS } from '../../../server/src/platform/time/clock';
import { JOBS } from '../../../server/src/registry';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, logger, mailTransport } = server.context;
logger.level = 'silent';

afterEach(async () => {
  vi.restoreAllMocks();
  await server.query('delete from graphile_worker._private_jobs');
});

async function enqueueCodeEmail() {
  const email = generateEmail();
  await server.guest.call(requestSignInCode, { email });
  return email;
}

/** Locks every job on its last attempt, as `poolId` would have a minute ago, and runs recovery. */
async function recoverLastAttempt(poolId) {
  await server.query(
    `update graphile_worker._private_jobs
     set attempts = max_attempts, locked_by = $1, locked_at = now() - interval '1 minute'`,
    [poolId],
  );
  await recoverAbandonedJobs(db);
  await recoverExhaustedJobs(db, logger, JOBS);
}

describe('recovery', () => {
  test('runs a job again after a crash on its last attempt', async () => {
    const email = await enqueueCodeEmail();

    await recoverLastAttempt('crashed-pool');

    expect(await server.readMail(email)).toHaveLength(1);
  });

  test('deletes a job after a crash on that extra attempt', async () => {
    await enqueueCodeEmail();

    await recoverLastAttempt('crashed-pool');
    await recoverLastAttempt('crashed-pool');

    expect(await server.query('select id from graphile_worker.jobs')).toEqual(
      [],
    );
  });

  test('leaves a long job with a worker that has a heartbeat', async () => {
    await enqueueCodeEmail();
    await recordHeartbeats(db, ['live-pool']);

    await recoverLastAttempt('live-pool');

    expect(
      await server.query('select locked_by from graphile_worker.jobs'),
    ).toEqual([{ locked_by: 'live-pool' }]);
  });
});

describe('a sign-in code', () => {
  async function runRelayOutage(minuteCount) {
    const sendMail = vi
      .spyOn(mailTransport, 'sendMail')
      .mockRejectedValue(
        Object.assign(new Error('Refused'), { code: 'ESOCKET' }),
      );
    for (let minute = 0; minute < minuteCount; minute++) {
      await server.runJobs();
      await server.advanceTime(MINUTE_MS);
    }
    sendMail.mockRestore();
  }

  test('arrives within a minute of the end of a relay outage', async () => {
    const email = await enqueueCodeEmail();

    await runRelayOutage(9);

    expect(await server.readMail(email)).toHaveLength(1);
  });

  test('is not sent once it has expired', async () => {
    const email = await enqueueCodeEmail();

    await runRelayOutage(11);

    expect(await server.readMail(email)).toEqual([]);
  });
});

describe('queueAgeSeconds', () => {
  async function enqueueJobDueIn(interval) {
    await enqueueCodeEmail();
    await server.query(
      `select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now() + $1::interval)`,
      [interval],
    );
  }

  test('is how long the oldest due job has waited', async () => {
    await enqueueJobDueIn('-1 hour');

    const { queueAgeSeconds } = await server.guest.call(getHealth);

    expect(queueAgeSeconds).toBeCloseTo(3600, -2);
  });

  test('ignores a job that is not due', async () => {
    await enqueueJobDueIn('1 hour');

    expect(await server.guest.call(getHealth)).toEqual({
      status: 'ok',
      queueAgeSeconds: 0,
    });
  });
});
