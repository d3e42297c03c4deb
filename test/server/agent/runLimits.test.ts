import {
  approveAgentStep,
  cancelAgentRun,
  createAgentRun,
  getAgentRun,
  listAgentRuns,
} from '@worksprig/core/agent';
import { getCredits } from '@worksprig/core/credits';
import { askCoach } from '@worksprig/core/focus';
import { describe, expect, test } from 'vitest';
import { advanceRunJob } from '../../../server/src/modules/agent/runs/advanceJob';
import { runOperation } from '../../../server/src/platform/http/execute';
import { HOUR_MS, MINUTE_MS } from '../../../server/src/platform/time/clock';
import {
  buildTagReply,
  buildToolReply,
  countTagged,
  createContactIds,
  startAgentServer,
} from './support';

const { model, server, createOwner, settleRun, startRun, approveLastStep } =
  await startAgentServer();

const PROMPT = { prompt: 'Do the task' };
const COUNT_REPLY = buildToolReply('contacts_count');

/** Reads without a session, which moving the clock would expire. */
async function sweepAndGetRun(owner, id) {
  await server.runScheduledJobs();
  return runOperation(owner.context, getAgentRun, { id });
}

test('a run whose worker stops during a model call is finished by another', async () => {
  const owner = await createOwner();
  const ids = await createContactIds(owner, 1);
  model.deferReply();
  model.enqueueReplies(buildTagReply(ids));
  const { id } = await owner.call(createAgentRun, PROMPT);
  // The test takes the worker's role, so it removes the job from the queue and runs it.
  await server.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  const shutdown = new AbortController();
  const job = advanceRunJob.run(
    { ...server.context, signal: shutdown.signal },
    { workspaceId: owner.workspace.id, runId: id },
  );
  await model.waitForRequests(1);

  shutdown.abort();
  await job;

  expect(
    (await approveLastStep(owner, await settleRun(owner, id))).status,
  ).toBe('done');
  expect(await countTagged(owner, 'lead')).toBe(1);
});

describe('credits', () => {
  test('at 0 are a 402 with no run and no model call', async () => {
    const owner = await createOwner({ credits: 0 });

    expect((await owner.send(createAgentRun, PROMPT)).status).toBe(402);
    expect((await owner.call(listAgentRuns)).items).toEqual([]);
    expect(model.requests).toEqual([]);
  });

  test('that run out part-way fail the run as insufficient_credits', async () => {
    const owner = await createOwner({ credits: 3 });

    const run = await startRun(owner, { ...COUNT_REPLY, totalTokens: 3000 });

    expect(run).toMatchObject({
      status: 'failed',
      creditsUsed: 3,
      failure: { code: 'insufficient_credits' },
    });
  });

  test('at 2 go to the agent when it asks first, with a capped answer, and the coach gets a 402', async () => {
    const owner = await createOwner({ credits: 2 });

    const { id } = await owner.call(createAgentRun, PROMPT);
    const coachResponse = await owner.send(askCoach, { text: 'Any advice?' });

    expect(coachResponse.status).toBe(402);
    expect((await settleRun(owner, id)).status).toBe('done');
    expect(model.requests).toHaveLength(1);
    expect(model.requests[0].max_tokens).toBeLessThan(1000);
  });

  test('at 2 go to only one of the coach and the agent when both ask at once', async () => {
    const owner = await createOwner({ credits: 2 });
    model.enqueueReplies({ content: 'Hello.', totalTokens: 1300 });

    const responses = await Promise.all([
      owner.send(askCoach, { text: 'Any advice?' }),
      owner.send(createAgentRun, PROMPT),
    ]);
    await server.runJobs();

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 402]);
    expect(model.requests).toHaveLength(1);
  });

  test('never exceed the cap of a run', async () => {
    const run = await startRun(
      await createOwner(),
      ...Array(40).fill({
        ...buildToolReply('outline_plan', {
          steps: [{ tool: 'contacts_count', title: 'Count' }],
        }),
        totalTokens: 9000,
      }),
    );

    expect(run.failure.code).toBe('credit_limit');
    expect(run.creditsUsed).toBeLessThanOrEqual(60);
  });
});

test('a run stops at 20 steps', async () => {
  const run = await startRun(await createOwner(), {
    toolCalls: Array(21).fill(COUNT_REPLY.toolCalls[0]),
  });

  expect(run.failure.code).toBe('step_limit');
  expect(run.steps).toHaveLength(20);
});

describe('cancelling', () => {
  test('before the first call releases the held credits', async () => {
    const owner = await createOwner({ credits: 3 });
    const { id } = await owner.call(createAgentRun, PROMPT);

    await owner.call(cancelAgentRun, { id });

    expect((await owner.send(createAgentRun, PROMPT)).status).toBe(200);
  });

  test('during a model call discards its reply and its charge', async () => {
    const owner = await createOwner({ autoApprove: true });
    const ids = await createContactIds(owner, 1);
    const sendReply = model.deferReply();
    const { id } = await owner.call(createAgentRun, PROMPT);
    const settledRun = settleRun(owner, id);
    await model.waitForRequests(1);

    await owner.call(cancelAgentRun, { id });
    sendReply(buildTagReply(ids));

    expect(await settledRun).toMatchObject({ status: 'rejected', steps: [] });
    expect((await owner.call(getCredits)).balance).toBe(1000);
  });
});

test('a model that is still loading is tried again', async () => {
  const owner = await createOwner();
  const run = await startRun(
    owner,
    { rawResponse: { status: 503 } },
    { content: 'Ready.' },
  );

  await server.advanceTime(MINUTE_MS);

  expect(await settleRun(owner, run.id)).toMatchObject({
    status: 'done',
    reply: 'Ready.',
  });
});

test('a model that refuses fails the run at no cost', async () => {
  const run = await startRun(await createOwner(), {
    rawResponse: { status: 400 },
  });

  expect(run).toMatchObject({
    status: 'failed',
    creditsUsed: 0,
    failure: { code: 'model_rejected' },
  });
});

test('a hung run fails at ten minutes', async () => {
  const owner = await createOwner();
  await server.advanceTime(0);
  const sendReply = model.deferReply();
  const { id } = await owner.call(createAgentRun, PROMPT);
  const hungJob = server.runJobs();
  await model.waitForRequests(1);

  await server.advanceTime(10 * MINUTE_MS - 1);
  expect((await sweepAndGetRun(owner, id)).status).toBe('planning');
  await server.advanceTime(1);
  expect(await sweepAndGetRun(owner, id)).toMatchObject({
    status: 'failed',
    failure: { code: 'run_timeout' },
  });

  sendReply({ content: 'Too late.' });
  await hungJob;
});

test('waiting for a person does not count towards the ten minutes', async () => {
  const owner = await createOwner();
  const run = await startRun(
    owner,
    buildTagReply(await createContactIds(owner, 1)),
  );

  await server.advanceTime(23 * HOUR_MS);
  await server.runScheduledJobs();
  await runOperation(owner.context, approveAgentStep, { id: run.steps[0].id });

  expect((await sweepAndGetRun(owner, run.id)).status).toBe('done');
});

test('a card unanswered for 24 hours cannot be approved, and fails its run', async () => {
  const owner = await createOwner();
  const run = await startRun(
    owner,
    buildTagReply(await createContactIds(owner, 1)),
  );

  await server.advanceTime(24 * HOUR_MS);

  await expect(
    runOperation(owner.context, approveAgentStep, { id: run.steps[0].id }),
  ).rejects.toThrow('no longer waiting');
  expect(await sweepAndGetRun(owner, run.id)).toMatchObject({
    status: 'failed',
    failure: { code: 'approval_expired' },
    steps: [{ status: 'rejected' }],
  });
});
