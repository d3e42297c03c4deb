import { screen, waitFor } from '@testing-library/react-native';
import { listContacts } from '@worksprig/core/contacts';
import { updateDesign } from '@worksprig/core/designs';
import { addCheckIn } from '@worksprig/core/focus';
import { buildContact } from '../contacts/buildContact';
import { renderApp } from '../support/renderApp';
import {
  createServerFake,
  enqueueEdits,
  FIXTURE_SCOPE,
  flushPromises,
  startScope,
} from './testScope';

const CONTACT_COUNT = 10_000;
const PAGE_SIZE = 50;

const DESIGN_EDIT = {
  operation: updateDesign,
  input: { id: 'poster', version: 3, title: 'Retreat post' },
  recordId: 'poster',
  label: 'Edit “Retreat post”',
  uploads: {
    photo: {
      uri: 'file:///photo.jpg',
      name: 'photo.jpg',
      mediaType: 'image/jpeg',
      size: 4 * 1024 * 1024,
    },
  },
};
const HABIT_EDIT = {
  operation: addCheckIn,
  input: { id: 'stretch', date: '2027-06-14' },
  recordId: 'stretch',
  label: 'Check off Stretch',
};

async function listPage(_operation, { cursor = '0' }) {
  const offset = Number(cursor);
  return {
    items: Array.from({ length: PAGE_SIZE }, (_, index) =>
      buildContact(CONTACT_COUNT - offset - index),
    ),
    nextCursor:
      offset + PAGE_SIZE < CONTACT_COUNT ? String(offset + PAGE_SIZE) : null,
  };
}

async function cacheAllContacts() {
  const scope = startScope({ call: listPage }, FIXTURE_SCOPE);
  let cursor;
  do {
    cursor = (await scope.read(listContacts, { cursor })).nextCursor;
    await flushPromises();
  } while (cursor);
  scope.stop();
}

test('with 10,000 cached contacts, a queued design photo and habit tick survive a restart and sync', async () => {
  const server = createServerFake();
  await cacheAllContacts();
  const offlineScope = startScope(server, {
    ...FIXTURE_SCOPE,
    isConnected: false,
  });
  await enqueueEdits(offlineScope, [DESIGN_EDIT, HABIT_EDIT]);
  offlineScope.stop();

  const app = await renderApp('contacts', { isConnected: false });
  expect(
    await screen.findByText('10,000 people on this device'),
  ).toBeOnTheScreen();
  app.unmount();
  startScope(server, FIXTURE_SCOPE);

  await waitFor(() =>
    expect(server.appliedInputs).toEqual([
      { id: 'photo' },
      DESIGN_EDIT.input,
      HABIT_EDIT.input,
    ]),
  );
});
