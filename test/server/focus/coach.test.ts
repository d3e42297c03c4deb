import { getCredits, listLedgerEntries } from '@worksprig/core/credits';
import {
  addCheckIn,
  askCoach,
  clearCoachMessages,
  createHabit,
  getCoach,
  listCoachMessages,
  startFocusSession,
  updateFocusSession,
} from '@worksprig/core/focus';
import { expect, test } from 'vitest';
import { runOperation } from '../../../server/src/platform/http/execute';
import { startTestModel } from '../support/testModel';
import { startTestServer } from '../support/testServer';

const QUESTION = { text: 'How was my week?' };

const model = await startTestModel();
const server = await startTestServer({ environment: { MODEL_URL: model.url } });

async function getBalance(owner) {
  return (await owner.call(getCredits)).balance;
}

async function listMessages(owner) {
  return (await owner.call(listCoachMessages)).items.toReversed();
}

function overrideSettings({ context }, settings) {
  return { ...context, settings: { ...context.settings, ...settings } };
}

test('0 credits gives a 402 with no model call, ledger entry or message', async () => {
  const owner = await server.createOwner();

  const { status, body } = await owner.send(askCoach, QUESTION);

  expect([status, body.code]).toEqual([402, 'insufficient_credits']);
  expect(model.requests).toEqual([]);
  expect((await owner.call(listLedgerEntries)).items).toEqual([]);
  expect(await listMessages(owner)).toEqual([]);
});

test.for([
  [1000, 1],
  [1001, 2],
])('%i tokens cost %i credits', async ([totalTokens, creditsUsed]) => {
  const owner = await server.createOwner({ credits: 10 });
  model.enqueueReplies({ content: 'Well done.', totalTokens });

  const answer = await owner.call(askCoach, QUESTION);

  expect(answer).toMatchObject({ text: 'Well done.', creditsUsed });
  expect((await owner.call(listLedgerEntries)).items[0]).toMatchObject({
    delta: -creditsUsed,
    reason: 'ai_coach',
  });
});

test('fifty concurrent calls on 5 credits never overdraw the balance', async () => {
  const owner = await server.createOwner({ credits: 5 });
  model.enqueueReplies(
    ...Array(50).fill({ content: 'Well done.', totalTokens: 9000 }),
  );

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => owner.send(askCoach, QUESTION)),
  );

  const answers = responses.filter(({ status }) => status !== 402);
  expect(answers.map(({ body }) => body.creditsUsed).sort()).toEqual([1, 2, 2]);
  expect(model.requests).toHaveLength(3);
  expect(await getBalance(owner)).toBe(0);
});

test('a retry during a call charges once', async () => {
  const owner = await server.createOwner({ credits: 10 });
  const sendQuestion = () =>
    owner.send(askCoach, QUESTION, {
      headers: { 'Idempotency-Key': 'question' },
    });
  const sendReply = model.deferReply();
  const firstAttempt = sendQuestion();
  await model.waitForRequests(1);

  const retryInFlight = await sendQuestion();
  sendReply({ content: 'Well done.', totalTokens: 500 });
  const { body: answer } = await firstAttempt;
  const laterRetry = await sendQuestion();

  expect(retryInFlight.status).toBe(429);
  expect(laterRetry.body).toEqual(answer);
  expect(model.requests).toHaveLength(1);
  expect(await getBalance(owner)).toBe(9);
});

test.for([
  {
    condition: 'fails',
    code: 'model_unavailable',
    reply: { rawResponse: { status: 500 } },
  },
  {
    condition: 'is loading',
    code: 'model_loading',
    reply: { rawResponse: { status: 503 } },
  },
  {
    condition: 'rejects the prompt',
    code: 'model_rejected',
    reply: { rawResponse: { status: 400 } },
  },
  {
    condition: 'is slow',
    code: 'model_timeout',
    reply: () => new Promise(() => {}),
    settings: { MODEL_TIMEOUT_SECONDS: 1 },
  },
  {
    condition: 'sends no text',
    code: 'model_empty_reply',
    reply: { content: ' ' },
  },
  {
    condition: 'only calls a tool',
    code: 'model_empty_reply',
    reply: { toolCalls: [{ name: 'search', arguments: {} }] },
  },
  {
    condition: 'is cut off while reasoning',
    code: 'model_empty_reply',
    reply: { content: '<think>The user', finishReason: 'length' },
  },
  {
    condition: 'sends partial JSON',
    code: 'model_invalid_reply',
    reply: { rawResponse: { status: 200, body: '{"choices":[' } },
  },
  {
    condition: 'sends no choice',
    code: 'model_invalid_reply',
    reply: { rawResponse: { status: 200, body: '{"choices":[]}' } },
  },
])(
  'a model that $condition costs nothing, and the question is kept',
  async ({ code, reply, settings }) => {
    const owner = await server.createOwner({ credits: 10 });
    model.enqueueReplies(reply);

    const error = await runOperation(
      overrideSettings(owner, settings),
      askCoach,
      QUESTION,
    ).catch(reason => reason);

    expect(error.problem.code).toBe(code);
    expect(await getBalance(owner)).toBe(10);
    expect(await listMessages(owner)).toMatchObject([
      { ...QUESTION, isPending: false, failure: error.problem.detail },
    ]);
  },
);

test('a truncated answer is kept, marked and charged', async () => {
  const owner = await server.createOwner({ credits: 10 });
  model.enqueueReplies({ content: 'Start with', finishReason: 'length' });

  expect(await owner.call(askCoach, QUESTION)).toMatchObject({
    text: 'Start with',
    isTruncated: true,
    creditsUsed: 1,
  });
});

test('a retried question appears once in the history', async () => {
  const owner = await server.createOwner({ credits: 1 });
  model.enqueueReplies(
    { rawResponse: { status: 503 } },
    { content: 'Well done.' },
  );
  await owner.send(askCoach, QUESTION);

  await owner.call(askCoach, QUESTION);

  expect(await listMessages(owner)).toMatchObject([
    { ...QUESTION, failure: null },
    { text: 'Well done.' },
  ]);
});

test('a question whose call never settles reads as interrupted', async () => {
  const owner = await server.createOwner({ credits: 10 });
  const sendReply = model.deferReply();
  const request = owner.send(askCoach, QUESTION);
  await model.waitForRequests(1);
  expect(await listMessages(owner)).toMatchObject([{ isPending: true }]);

  await server.advanceTime(2 * 60_000);

  expect(await listMessages(owner)).toMatchObject([
    { isPending: false, failure: expect.stringContaining('interrupted') },
  ]);
  sendReply({ content: 'Well done.' });
  await request;
});

test('without MODEL_URL the coach says so and charges nothing', async () => {
  const owner = await server.createOwner({ credits: 10 });
  const context = overrideSettings(owner, { MODEL_URL: undefined });

  expect(await runOperation(context, getCoach, {})).toEqual({
    isAvailable: false,
  });
  await expect(runOperation(context, askCoach, QUESTION)).rejects.toMatchObject(
    { problem: { code: 'model_not_configured' } },
  );
  expect(await getBalance(owner)).toBe(10);
});

test('the prompt summarises the sessions and habits of the user', async () => {
  await server.setTime('2027-06-14T09:00Z');
  const owner = await server.createOwner({
    credits: 10,
    timeZone: 'Europe/London',
  });
  const habit = await owner.call(createHabit, { name: 'Stretch' });
  await owner.call(addCheckIn, { id: habit.id, date: '2027-06-13' });
  const session = await owner.call(startFocusSession, {
    plannedMin: 25,
    label: 'Accounts',
  });
  await server.advanceTime(4 * 60_000);
  await owner.call(updateFocusSession, { id: session.id, status: 'done' });

  await owner.call(askCoach, QUESTION);

  const prompt = model.requests[0].messages[0].content;
  expect(prompt).toContain('Focus minutes in the last 7 days: 4');
  expect(prompt).toContain('10:00 "Accounts": done, 4 of 25 min');
  expect(prompt).toContain(
    '"Stretch": streak 1 (best 1), 1 of the last 7 days, not done today',
  );
});

test('the prompt holds nothing of another member', async () => {
  const owner = await server.createOwner({ credits: 10 });
  const member = await server.createMember(owner);
  await member.call(createHabit, { name: 'Private habit' });
  await member.call(startFocusSession, {
    plannedMin: 25,
    label: 'Private session',
  });
  await member.call(askCoach, { text: 'Private question' });

  await owner.call(askCoach, QUESTION);

  expect(JSON.stringify(model.requests[1])).not.toContain('Private');
});

test('the prompt holds earlier exchanges, without unanswered questions', async () => {
  const owner = await server.createOwner({ credits: 10 });
  model.enqueueReplies({ content: 'First answer' }, { content: '' });

  for (const text of ['First', 'Unanswered', 'Third']) {
    await owner.send(askCoach, { text });
  }

  expect(
    model.requests[2].messages.slice(1).map(message => message.content),
  ).toEqual(['First', 'First answer', 'Third']);
});

test('clearing deletes only the conversation of the caller', async () => {
  const owner = await server.createOwner({ credits: 10 });
  const member = await server.createMember(owner);
  await owner.call(askCoach, QUESTION);
  await member.call(askCoach, QUESTION);

  await owner.call(clearCoachMessages);

  expect(await listMessages(owner)).toEqual([]);
  expect(await listMessages(member)).toHaveLength(2);
});
