import AsyncStorage from '@react-native-async-storage/async-storage';
import { createServerFake, FIXTURE_SCOPE, startScope } from './testScope';

// A device's async-storage as each release wrote it. Add a file for a new format; never change one.
const STORAGE_BY_VERSION = {
  '0.1.0': require('../fixtures/deviceQueue-0.1.0.json'),
};

describe.each(Object.entries(STORAGE_BY_VERSION))(
  'the queue stored by version %s',
  (_version, storage) => {
    const storedEdits = Object.values(storage).sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    );
    let server;
    let scope;

    beforeEach(async () => {
      for (const [key, value] of Object.entries(storage)) {
        await AsyncStorage.setItem(key, JSON.stringify(value));
      }
      server = createServerFake();
      const applyCall = server.call;
      server.call = jest.fn(async (operation, input, options) => {
        operation.input.parse(input);
        return applyCall(operation, input, options);
      });
      scope = startScope(server, { ...FIXTURE_SCOPE, isConnected: false });
      await scope.reconnect();
    });

    test('replays its uploads and edits in order, with their idempotency keys, as valid input', () => {
      const expectedCalls = storedEdits
        .filter(edit => !edit.problem)
        .flatMap(({ operationName, idempotencyKey, input, uploads }) => [
          ...Object.keys(uploads).map(id => ['files_upload', id, { id }]),
          [operationName, idempotencyKey, input],
        ]);

      const writeCalls = server.call.mock.calls
        .filter(([operation]) => operation.effect !== 'read')
        .map(([{ name }, input, { idempotencyKey }]) => [
          name,
          idempotencyKey,
          input,
        ]);

      expect(writeCalls).toEqual(expectedCalls);
      expect(server.appliedInputs).toHaveLength(expectedCalls.length);
    });

    test('keeps only its parked edit, with the reason', () => {
      expect(scope.listPendingEdits()).toEqual([
        storedEdits.find(edit => edit.problem),
      ]);
    });
  },
);
