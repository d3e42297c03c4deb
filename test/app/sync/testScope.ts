import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@worksprig/core/client';
import { createContact, updateContact } from '@worksprig/core/contacts';
import { FIXTURE_USER, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { createDataScope } from '../../../src/sync/dataScope';
import { createDeviceFakes } from '../support/deviceFakes';

/** The storage scope that `renderApp` uses. */
export const FIXTURE_SCOPE = {
  serverUrl: 'https://fixtures.example',
  userId: FIXTURE_USER.id,
  workspaceId: FIXTURE_WORKSPACE.id,
};

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

export function createApiError(status, code = 'test_error') {
  return new ApiError({
    title: 'Error',
    status,
    code,
    detail: `Status ${status}`,
  });
}

/** Applies each write once per idempotency key. `intercept(input, apply)` can fail before or after the commit. */
export function createServerFake() {
  const outputsByKey = new Map();
  const server = {
    appliedInputs: [],
    intercept: (_input, apply) => apply(),
    call: async (_operation, input, { idempotencyKey }) =>
      server.intercept(input, () => {
        if (idempotencyKey && !outputsByKey.has(idempotencyKey)) {
          server.appliedInputs.push(input);
          outputsByKey.set(idempotencyKey, {
            ...input,
            version: input.version && input.version + 1,
          });
        }
        return outputsByKey.get(idempotencyKey);
      }),
  };
  return server;
}

/** Starts a data scope as an app launch does. A second call on the same storage is a restart or another tab. */
export function startScope(
  server,
  {
    isConnected = true,
    serverUrl = 'https://test.example',
    userId = 'user',
    workspaceId = 'workspace',
    ...overrides
  } = {},
) {
  const services = {
    ...createDeviceFakes({ isConnected }),
    api: { serverUrl, call: server.call },
    ...overrides,
  };
  const scope = createDataScope(services, userId, workspaceId);
  const stop = scope.start();
  stopFunctions.push(stop);
  return {
    ...scope,
    services,
    stop,
    listPendingEdits: () => scope.editQueue.getState().pendingEdits,
    async reconnect() {
      onlineManager.setOnline(true);
      await scope.editQueue.replay();
    },
  };
}

export function buildCreateEdit(id, fields) {
  return {
    operation: createContact,
    input: { id, ...fields },
    recordId: id,
    label: `Add ${id}`,
  };
}

export function buildUpdateEdit(id, fields) {
  return {
    operation: updateContact,
    input: { id, ...fields },
    recordId: id,
    label: `Edit ${id}`,
  };
}

export async function enqueueEdits(scope, edits) {
  for (const edit of edits) {
    await scope.editQueue.enqueue(edit);
  }
}

/** The fakes use no timers, so one macrotask finishes all work that is not blocked. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
