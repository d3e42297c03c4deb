import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { NetworkError } from '@worksprig/core/client';
import { getContact, listContacts } from '@worksprig/core/contacts';
import { buildFixturePage, FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { readCachedContacts } from '../../../src/repositories/cachedContacts';
import { buildContact } from '../contacts/buildContact';
import {
  buildCreateEdit,
  createApiError,
  enqueueEdits,
  flushPromises,
  startScope,
} from './testScope';

const PAGE = buildFixturePage(FIXTURE_CONTACT);
const call = jest.fn();

async function cacheResponse(scope, operation, input, output) {
  call.mockResolvedValue(output);
  await scope.read(operation, input);
  await flushPromises();
}

/** Caches a first page, then about 5 MB of continuation pages. */
async function overfillCache(scope) {
  await cacheResponse(scope, listContacts, {}, PAGE);
  for (let pageIndex = 0; pageIndex < 10; pageIndex++) {
    const page = buildFixturePage(
      buildContact(pageIndex, { notes: 'x'.repeat(500_000) }),
    );
    await cacheResponse(
      scope,
      listContacts,
      { cursor: `page-${pageIndex}` },
      page,
    );
  }
}

test('a cold start reads from the cache when only our server is unreachable', async () => {
  await cacheResponse(startScope({ call }), listContacts, {}, PAGE);
  call.mockRejectedValue(new NetworkError());

  expect(await startScope({ call }).read(listContacts, {})).toEqual(PAGE);
  expect(onlineManager.isOnline()).toBe(false);
});

test('another workspace cannot read the cache', async () => {
  await cacheResponse(startScope({ call }), listContacts, {}, PAGE);

  const otherScope = startScope(
    { call },
    { isConnected: false, workspaceId: 'other' },
  );

  await expect(otherScope.read(listContacts, {})).rejects.toThrow(NetworkError);
});

test('a 404 removes the cached record', async () => {
  const scope = startScope({ call });
  const input = { id: FIXTURE_CONTACT.id };
  await cacheResponse(scope, getContact, input, FIXTURE_CONTACT);
  call.mockRejectedValue(createApiError(404));

  await expect(scope.read(getContact, input)).rejects.toThrow('Status 404');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a response that arrives after sign-out is not cached', async () => {
  const scope = startScope({ call });
  call.mockResolvedValue(PAGE);

  scope.read(listContacts, {});
  scope.stop();
  await flushPromises();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('scrolling past the cache limit keeps the first page', async () => {
  await overfillCache(startScope({ call }));

  expect(
    await startScope({ call }, { isConnected: false }).read(listContacts, {}),
  ).toEqual(PAGE);
});

test('edits that overflow the storage evict continuation pages only', async () => {
  await overfillCache(startScope({ call }));
  const scope = startScope({ call }, { isConnected: false });

  await enqueueEdits(
    scope,
    ['a', 'b', 'c'].map(id =>
      buildCreateEdit(id, { notes: 'x'.repeat(1_500_000) }),
    ),
  );

  expect(scope.listPendingEdits()).toHaveLength(3);
  expect(await scope.read(listContacts, {})).toEqual(PAGE);
});

test('a refresh replaces a first load that started before the write', async () => {
  const scope = startScope({ call });
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(flushPromises().then(() => 'stale'))
    .mockResolvedValue('current');
  const observer = new QueryObserver(scope.queryClient, {
    queryKey: ['list'],
    queryFn,
  });
  const unsubscribe = observer.subscribe(() => {});

  await scope.refreshQueries();
  await flushPromises();
  unsubscribe();

  expect(observer.getCurrentResult()).toMatchObject({
    data: 'current',
    error: null,
  });
});

describe('the cached contacts', () => {
  const [newest, middle, oldest] = [3, 2, 1].map(index => buildContact(index));

  async function readAfterCaching(...responses) {
    const scope = startScope({ call });
    const now = jest.spyOn(Date, 'now');
    for (const [index, response] of responses.entries()) {
      now.mockReturnValue(index);
      await cacheResponse(scope, ...response);
    }
    now.mockRestore();
    return (await readCachedContacts(scope.cache)).contacts;
  }

  test('combine every cached list, newest first', async () => {
    const contacts = await readAfterCaching(
      [listContacts, { tag: 'vip' }, buildFixturePage(oldest)],
      [listContacts, {}, { items: [newest], nextCursor: 'next' }],
    );

    expect(contacts).toEqual([newest, oldest]);
  });

  test('hold the most recently read copy', async () => {
    const renamed = { ...oldest, firstName: 'Adah' };

    const contacts = await readAfterCaching(
      [listContacts, {}, buildFixturePage(oldest)],
      [getContact, { id: oldest.id }, renamed],
    );

    expect(contacts).toEqual([renamed]);
  });

  test('leave out a contact that a more recent page omits', async () => {
    const contacts = await readAfterCaching(
      [getContact, { id: middle.id }, middle],
      [listContacts, {}, buildFixturePage(newest, oldest)],
    );

    expect(contacts).toEqual([newest, oldest]);
  });
});
