import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  callMeteredModel,
  getBalance,
  lockAvailableCredits,
  spendCredits,
} from '../../../server/src/modules/credits';
import { startTestModel } from '../support/testModel';
import { startTestServer } from '../support/testServer';

const model = await startTestModel();
const server = await startTestServer({ environment: { MODEL_URL: model.url } });

async function createContext(credits, settings) {
  const { context } = await server.createOwner({ credits });
  return { ...context, settings: { ...context.settings, ...settings } };
}

function callModel(
  context,
  request,
  saveReply = async (_transaction, reply) => reply,
) {
  return callMeteredModel(
    context,
    {
      messages: [{ role: 'user', content: 'Hello' }],
      maxAnswerTokens: 1000,
      reason: 'agent',
      description: 'Agent run',
      ...request,
    },
    saveReply,
  );
}

function buildTool(description) {
  return {
    type: 'function',
    function: {
      name: 'contacts_list',
      description,
      parameters: { type: 'object' },
    },
  };
}

test('on 2 credits, one of two concurrent 1,200-token prompts runs capped and the other gets a 402', async () => {
  const context = await createContext(2);
  const messages = [{ role: 'user', content: 'the '.repeat(1200) }];
  const sendReply = model.deferReply();

  const calls = ['ai_coach', 'agent'].map(reason =>
    callModel(context, { messages, reason }),
  );
  await expect(Promise.race(calls)).rejects.toMatchObject({
    problem: { status: 402 },
  });
  sendReply({ content: 'Done.' });

  expect(await Promise.any(calls)).toMatchObject({ creditsUsed: 2 });
  expect(model.requests).toHaveLength(1);
  expect(model.requests[0].max_tokens).toBeLessThanOrEqual(800);
});

test('tool schemas count towards the hold', async () => {
  const context = await createContext(1);

  await expect(
    callModel(context, { tools: [buildTool('the '.repeat(1000))] }),
  ).rejects.toMatchObject({ problem: { status: 402, required: 2 } });
  expect(model.requests).toEqual([]);
});

test('sends tools and returns tool calls', async () => {
  const tools = [buildTool('Find contacts')];
  model.enqueueReplies({
    toolCalls: [{ name: 'contacts_list', arguments: { q: 'Ada' } }],
  });

  const reply = await callModel(await createContext(5), { tools });

  expect(model.requests[0].tools).toEqual(tools);
  expect(reply.toolCalls).toEqual([
    { id: expect.any(String), name: 'contacts_list', arguments: '{"q":"Ada"}' },
  ]);
});

test.for([null, 0])(
  'usage of %s is charged from an estimate',
  async totalTokens => {
    model.enqueueReplies({ content: 'the '.repeat(900), totalTokens });

    const reply = await callModel(await createContext(5), {
      maxAnswerTokens: 4000,
    });

    expect(reply.creditsUsed).toBe(2);
  },
);

test('removes reasoning and NUL from the text', async () => {
  model.enqueueReplies({ content: '<think>Be brief.</think>\nDo\0ne.' });

  expect((await callModel(await createContext(5))).text).toBe('Done.');
});

test('an abort rejects with its reason and releases the hold', async () => {
  const context = await createContext(5);
  const controller = new AbortController();
  model.deferReply();
  const call = callModel(context, { signal: controller.signal });
  await model.waitForRequests(1);

  controller.abort(new Error('Run cancelled'));

  await expect(call).rejects.toThrow('Run cancelled');
  expect(await lockAvailableCredits(context)).toBe(5);
});

test('an error in saveReply rolls the charge back', async () => {
  const context = await createContext(5);

  await expect(
    callModel(context, {}, () => Promise.reject(new Error('Insert failed'))),
  ).rejects.toThrow('Insert failed');
  expect(await lockAvailableCredits(context)).toBe(5);
});

test('a stale hold expires, and its late reply cannot overdraw the balance', async () => {
  const context = await createContext(2);
  const sendReply = model.deferReply();
  const call = callModel(context);
  await model.waitForRequests(1);

  await server.advanceTime(2 * 60_000);
  await spendCredits(context, {
    amount: 2,
    reason: 'campaign',
    description: 'Newsletter',
  });
  sendReply({ content: 'Done.' });

  expect((await call).creditsUsed).toBe(0);
  expect(await getBalance(context)).toBe(0);
});

test.for([
  {
    condition: 'drops the connection',
    code: 'model_unavailable',
    timeoutSeconds: 55,
    respond: response => response.destroy(),
  },
  {
    condition: 'stalls after its headers',
    code: 'model_timeout',
    timeoutSeconds: 1,
    respond: response => response.flushHeaders(),
  },
])(
  'a server that $condition costs nothing',
  async ({ code, timeoutSeconds, respond }) => {
    const faultyServer = createServer((_request, response) =>
      respond(response),
    ).listen(0, '127.0.0.1');
    onTestFinished(() => faultyServer.close().closeAllConnections());
    await once(faultyServer, 'listening');
    const context = await createContext(5, {
      MODEL_URL: `http://127.0.0.1:${faultyServer.address().port}/v1`,
      MODEL_TIMEOUT_SECONDS: timeoutSeconds,
    });

    await expect(callModel(context)).rejects.toMatchObject({
      problem: { code },
    });
    expect(await lockAvailableCredits(context)).toBe(5);
  },
);

test('sends MODEL_NAME and MODEL_API_KEY', async () => {
  await callModel(
    await createContext(5, { MODEL_NAME: 'local', MODEL_API_KEY: 'model-key' }),
  );

  expect(model.requests[0]).toMatchObject({
    model: 'local',
    headers: { authorization: 'Bearer model-key' },
  });
});

test('ignores OPENAI_* variables', async () => {
  onTestFinished(() => vi.unstubAllEnvs());
  vi.stubEnv('OPENAI_BASE_URL', `${model.url}/unrelated`);
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Custom: unrelated');
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
    vi.stubEnv(`OPENAI_${name}`, 'unrelated');
  }

  await callModel(await createContext(5));

  expect(model.requests[0].headers.authorization).toBeUndefined();
  expect(JSON.stringify(model.requests)).not.toContain('unrelated');
});
