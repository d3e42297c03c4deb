import { onlineManager } from '@tanstack/react-query';
import { NetworkError } from '@worksprig/core/client';
import fc from 'fast-check';
import { clearEdits } from '../../../src/repositories/editRepository';
import {
  buildUpdateEdit,
  createApiError,
  createServerFake,
  flushPromises,
  startScope,
} from './testScope';

const REQUEST_OUTCOMES = {
  success: apply => apply(),
  lostRequest: () => Promise.reject(new NetworkError()),
  lostResponse(apply) {
    apply();
    throw new NetworkError();
  },
  unavailable: () => Promise.reject(createApiError(503)),
  unauthorized: () => Promise.reject(createApiError(401)),
  hangBeforeCommit: () => new Promise(() => {}),
  hangAfterCommit: apply => new Promise(() => apply()),
};

const actionsArbitrary = fc.array(
  fc.constantFrom('edit', 'edit', 'disconnect', 'reconnect', 'restart'),
  { minLength: 5, maxLength: 25 },
);
const outcomesArbitrary = fc.array(
  fc.constantFrom(...Object.keys(REQUEST_OUTCOMES)),
  { maxLength: 15 },
);

test('every edit applies once and in order, whatever fails and whenever the app restarts', async () => {
  const property = fc.asyncProperty(
    actionsArbitrary,
    outcomesArbitrary,
    async (actions, outcomes) => {
      await clearEdits();
      const server = createServerFake();
      const remainingOutcomes = [...outcomes];
      server.intercept = (_input, apply) =>
        REQUEST_OUTCOMES[remainingOutcomes.shift() ?? 'success'](apply);
      const expectedInputs = [];
      let scope = startScope(server);
      const actionHandlers = {
        async edit() {
          const edit = buildUpdateEdit(`contact-${expectedInputs.length % 3}`, {
            notes: String(expectedInputs.length),
          });
          expectedInputs.push(edit.input);
          await scope.editQueue.enqueue(edit);
        },
        disconnect: () => onlineManager.setOnline(false),
        reconnect: () => onlineManager.setOnline(true),
        restart() {
          scope.stop();
          scope = startScope(server, { isConnected: onlineManager.isOnline() });
        },
      };

      for (const action of actions) {
        await actionHandlers[action]();
        await flushPromises();
      }
      remainingOutcomes.length = 0;
      actionHandlers.restart();
      await scope.reconnect();
      scope.stop();

      expect(server.appliedInputs).toEqual(expectedInputs);
      expect(scope.listPendingEdits()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 100 });
});
