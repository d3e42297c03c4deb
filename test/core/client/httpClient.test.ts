import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createHttpClient, NetworkError } from '@worksprig/core/client';
import { deleteContact } from '@worksprig/core/contacts';
import { getCredits } from '@worksprig/core/credits';
import express from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';

const user = {
  id: 'user-1',
  email: 'ada@example.com',
  name: 'Ada',
  timeZone: 'UTC',
  createdAt: '2027-01-01T00:00:00Z',
};

function sendProblem(response, status) {
  response
    .status(status)
    .json({ title: 'Error', status, code: 'error', detail: 'Failed' });
}

/** Starts a server that grants `session-1`, `session-2` and so on, and a client for it. */
async function createClient({ handleCall, interceptRefresh }) {
  const state = { refreshCount: 0 };
  const server = express()
    .post('/auth/refresh', (request, response) => {
      state.refreshCount++;
      if (!interceptRefresh?.(state.refreshCount, response)) {
        response.json({ sessionToken: `session-${state.refreshCount}`, user });
      }
    })
    .use(handleCall)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    state,
    ...createHttpClient({
      serverUrl,
      deviceName: 'Zoë’s phone',
      generateId: randomUUID,
      retryDelayMs: 1,
    }),
  };
}

function rejectFirstSession(request, response) {
  if (request.get('Authorization') === 'Bearer session-1') {
    sendProblem(response, 401);
  } else {
    response.json({ balance: 7 });
  }
}

function callFiveTimes(api) {
  return Promise.all(Array.from({ length: 5 }, () => api.call(getCredits, {})));
}

test.each([429, 502, 503, 504])(
  'a %i is retried twice under one idempotency key',
  async status => {
    const keys = [];
    const { api } = await createClient({
      handleCall(request, response) {
        keys.push(request.get('Idempotency-Key'));
        sendProblem(response, status);
      },
    });

    await expect(
      api.call(deleteContact, { id: randomUUID() }),
    ).rejects.toMatchObject({ problem: { status } });
    expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
  },
);

test('five calls with an expired token share one refresh', async () => {
  const { api, state } = await createClient({ handleCall: rejectFirstSession });

  expect(await callFiveTimes(api)).toEqual(Array(5).fill({ balance: 7 }));
  // The first refresh restores the session; the second replaces the expired token.
  expect(state.refreshCount).toBe(2);
});

test('five calls succeed when the refresh response is lost', async () => {
  const { api } = await createClient({
    handleCall: rejectFirstSession,
    interceptRefresh: (refreshCount, response) =>
      refreshCount === 2 && response.destroy(),
  });

  expect(await callFiveTimes(api)).toEqual(Array(5).fill({ balance: 7 }));
});

test.each([
  { status: 401, expectedCallCount: 1 },
  { status: 503, expectedCallCount: 0 },
])(
  'a refresh that fails with $status ends the session $expectedCallCount times',
  async ({ status, expectedCallCount }) => {
    const { api, auth } = await createClient({
      handleCall: rejectFirstSession,
      interceptRefresh(_refreshCount, response) {
        sendProblem(response, status);
        return true;
      },
    });
    const onSessionEnd = vi.fn();
    auth.subscribeToSessionEnd(onSessionEnd);

    await expect(api.call(getCredits, {})).rejects.toThrow();
    expect(onSessionEnd).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('a captive portal page counts as a network error', async () => {
  const { api } = await createClient({
    handleCall: (_request, response) =>
      response.send('<h1>Join our Wi-Fi</h1>'),
  });

  await expect(api.call(getCredits, {})).rejects.toBeInstanceOf(NetworkError);
});
