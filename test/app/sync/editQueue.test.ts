import { NetworkError } from '@worksprig/core/client';
import { deleteContact } from '@worksprig/core/contacts';
import { countEdits } from '../../../src/repositories/editRepository';
import { createMutex } from '../../../src/services/createMutex';
import { signOutDevice } from '../../../src/usecases/signOutDevice';
import {
  buildCreateEdit,
  buildUpdateEdit,
  createApiError,
  createServerFake,
  enqueueEdits,
  flushPromises,
  startScope,
} from './testScope';

const OFFLINE = { isConnected: false };
const CREATE_ADA = buildCreateEdit('ada', { firstName: 'Ada' });
const RENAME_ADA = buildUpdateEdit('ada', { firstName: 'Adah' });
const CREATE_BEN = buildCreateEdit('ben', { firstName: 'Ben' });
const PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mediaType: 'image/jpeg',
  size: 100,
};

let server;

beforeEach(() => {
  server = createServerFake();
});

function rejectFirstName(firstName, status) {
  server.intercept = (input, apply) =>
    input.firstName === firstName
      ? Promise.reject(createApiError(status))
      : apply();
}

async function replayOfflineEdits(edits) {
  const scope = startScope(server, OFFLINE);
  await enqueueEdits(scope, edits);
  await scope.reconnect();
  return scope;
}

test('edits survive an offline restart and replay in order', async () => {
  const scope = startScope(server, OFFLINE);
  await enqueueEdits(scope, [CREATE_ADA, RENAME_ADA]);
  scope.stop();

  await startScope(server, OFFLINE).reconnect();

  expect(server.appliedInputs).toEqual([CREATE_ADA.input, RENAME_ADA.input]);
});

test.each([
  ['before the request arrives', false],
  ['after the commit but before the response', true],
])(
  'a create applies once when the app is killed %s',
  async (_description, isCommitted) => {
    server.intercept = (_input, apply) =>
      new Promise(() => isCommitted && apply());
    const scope = startScope(server);
    await scope.editQueue.enqueue(CREATE_ADA);
    await flushPromises();
    scope.stop();
    server.intercept = (_input, apply) => apply();

    await startScope(server).reconnect();

    expect(server.appliedInputs).toEqual([CREATE_ADA.input]);
    expect(await countEdits()).toBe(0);
  },
);

test.each([401, 408, 429, 503])(
  'status %i keeps every edit waiting',
  async status => {
    rejectFirstName('Ada', status);

    const scope = await replayOfflineEdits([CREATE_ADA, CREATE_BEN]);

    expect(scope.listPendingEdits().map(edit => edit.problem)).toEqual([
      undefined,
      undefined,
    ]);
  },
);

test.each([403, 404, 409, 422, 500])(
  'status %i parks the edits of one record while the others replay',
  async status => {
    rejectFirstName('Ada', status);

    const scope = await replayOfflineEdits([
      CREATE_ADA,
      RENAME_ADA,
      CREATE_BEN,
    ]);

    expect(server.appliedInputs).toEqual([CREATE_BEN.input]);
    expect(scope.listPendingEdits().map(edit => edit.problem?.status)).toEqual([
      status,
      undefined,
    ]);
  },
);

test('a fixed edit replays before the edits that waited behind it', async () => {
  rejectFirstName('Ada', 422);
  const scope = await replayOfflineEdits([CREATE_ADA, RENAME_ADA]);

  await scope.editQueue.retryEdit(scope.listPendingEdits()[0].id, {
    firstName: 'Augusta',
  });

  expect(server.appliedInputs.map(input => input.firstName)).toEqual([
    'Augusta',
    'Adah',
  ]);
});

test('retrying an edit that failed after its commit does not apply it twice', async () => {
  server.intercept = (_input, apply) => {
    apply();
    throw createApiError(500);
  };
  const scope = await replayOfflineEdits([CREATE_ADA]);
  server.intercept = (_input, apply) => apply();

  await scope.editQueue.retryEdit(scope.listPendingEdits()[0].id);

  expect(server.appliedInputs).toHaveLength(1);
  expect(scope.listPendingEdits()).toEqual([]);
});

test('deleting a record that another device deleted succeeds', async () => {
  server.intercept = () => Promise.reject(createApiError(404));

  const scope = await replayOfflineEdits([
    { ...CREATE_ADA, operation: deleteContact },
  ]);

  expect(scope.listPendingEdits()).toEqual([]);
});

test('submit throws a prompt rejection and leaves nothing queued', async () => {
  rejectFirstName('Ada', 409);
  const scope = startScope(server);

  await expect(scope.editQueue.submit(CREATE_ADA)).rejects.toThrow(
    'Status 409',
  );
  expect(await countEdits()).toBe(0);
});

test('two tabs send each edit once', async () => {
  const call = jest.fn(server.call);
  const options = { ...OFFLINE, runExclusive: createMutex() };
  const tabs = [startScope({ call }, options), startScope({ call }, options)];
  await tabs[0].editQueue.enqueue(CREATE_ADA);
  await tabs[1].editQueue.enqueue(RENAME_ADA);

  await Promise.all(tabs.map(tab => tab.reconnect()));

  expect(call.mock.calls.map(([, input]) => input)).toEqual([
    CREATE_ADA.input,
    RENAME_ADA.input,
  ]);
});

test('a tab invalidates its queries when another tab has sent its edit', async () => {
  const options = { ...OFFLINE, runExclusive: createMutex() };
  const [editingTab, sendingTab] = [
    startScope(server, options),
    startScope(server, options),
  ];
  editingTab.queryClient.setQueryData(['list'], []);
  await editingTab.editQueue.enqueue(CREATE_ADA);

  await sendingTab.reconnect();
  await flushPromises();

  expect(editingTab.queryClient.getQueryState(['list']).isInvalidated).toBe(
    true,
  );
});

test.each(['serverUrl', 'userId', 'workspaceId'])(
  'an edit does not replay under another %s',
  async scopeField => {
    const scope = startScope(server, OFFLINE);
    await scope.editQueue.enqueue(CREATE_ADA);
    scope.stop();

    await startScope(server, { [scopeField]: 'other' }).reconnect();

    expect(server.appliedInputs).toEqual([]);
    expect(await countEdits()).toBe(1);
  },
);

test('signing out clears the queue of that user only', async () => {
  const scope = startScope(server, OFFLINE);
  await scope.editQueue.enqueue(CREATE_ADA);
  await startScope(server, { ...OFFLINE, userId: 'user2' }).editQueue.enqueue(
    CREATE_BEN,
  );

  await signOutDevice(
    { ...scope.services, auth: { signOut: async () => {} } },
    'user',
  );

  expect([
    await countEdits('https://test.example', 'user'),
    await countEdits('https://test.example', 'user2'),
  ]).toEqual([0, 1]);
});

test('unsent saves of a versioned record merge into one', async () => {
  await replayOfflineEdits([
    buildUpdateEdit('poster', { version: 3, title: 'Draft', width: 100 }),
    buildUpdateEdit('poster', { version: 3, title: 'Final' }),
  ]);

  expect(server.appliedInputs).toEqual([
    { id: 'poster', version: 3, title: 'Final', width: 100 },
  ]);
});

test('a save after one that may have arrived takes the version that it returned', async () => {
  server.intercept = () => Promise.reject(new NetworkError());
  const scope = await replayOfflineEdits([
    buildUpdateEdit('poster', { version: 3, title: 'Draft' }),
  ]);
  await scope.editQueue.enqueue(
    buildUpdateEdit('poster', { version: 3, title: 'Final' }),
  );
  server.intercept = (_input, apply) => apply();

  await scope.reconnect();

  expect(server.appliedInputs).toMatchObject([
    { version: 3, title: 'Draft' },
    { version: 4, title: 'Final' },
  ]);
});

test('a retained file is uploaded before its edit and released after it', async () => {
  const scope = await replayOfflineEdits([
    { ...CREATE_ADA, uploads: { photo: PHOTO } },
  ]);

  expect(server.appliedInputs).toEqual([{ id: 'photo' }, CREATE_ADA.input]);
  expect(scope.services.files.releaseFile).toHaveBeenCalledWith(PHOTO);
});

test('a parked edit keeps its retained file', async () => {
  rejectFirstName('Ada', 409);

  const scope = await replayOfflineEdits([
    { ...CREATE_ADA, uploads: { photo: PHOTO } },
  ]);

  expect(scope.services.files.releaseFile).not.toHaveBeenCalled();
});
