import { screen, waitFor } from '@testing-library/react-native';
import { buildFixturePage } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { buildContact } from './buildContact';

const INES = buildContact(2, { firstName: 'Inês', tags: [] });
const SOREN = buildContact(1, {
  firstName: 'Søren',
  tags: [],
  consent: 'unknown',
  notes: 'Met at the fair',
});

/** Opens the list online, then restarts the app without a network. */
async function restartOffline(listFixture = buildFixturePage(INES, SOREN)) {
  const onlineApp = await renderApp('contacts', {
    fixtures: { contacts_list: listFixture },
  });
  await screen.findByText('Inês');
  onlineApp.unmount();
  const app = await renderApp('contacts', { isConnected: false });
  await screen.findByText('Søren');
  return app;
}

async function waitUntilHidden(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

test('the list opens from the cache under the offline banner', async () => {
  await restartOffline();

  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
});

test('a slow server shows the cached list until its response arrives', async () => {
  (await restartOffline()).unmount();
  let respond;
  const response = new Promise(resolve => (respond = resolve));
  await renderApp('contacts', { fixtures: { contacts_list: () => response } });
  expect(await screen.findByText('Søren')).toBeOnTheScreen();

  respond(buildFixturePage(buildContact(3)));

  expect(await screen.findByText('Person 3')).toBeOnTheScreen();
});

test('contacts that were never scrolled to are available offline', async () => {
  const listPage = ({ limit, cursor }) =>
    limit
      ? buildFixturePage(INES, SOREN)
      : { items: cursor ? [] : [INES], nextCursor: cursor ? null : 'next' };

  await restartOffline(listPage);

  expect(screen.getByText('2 people on this device')).toBeOnTheScreen();
});

test('search ignores accents in cached contacts', async () => {
  await restartOffline();

  await enterText('Search name, email or phone', 'SOREN');

  await waitUntilHidden('Inês');
  expect(await screen.findByText('Søren')).toBeOnTheScreen();
});

test('a filter that was never loaded applies to cached contacts', async () => {
  await restartOffline();

  await pressButton('Consent');
  await pressButton(/^Opted in$/);

  await waitUntilHidden('Søren');
  expect(await screen.findByText('Inês')).toBeOnTheScreen();
});

test('a contact that was seen only in the list opens', async () => {
  await restartOffline();

  await pressButton(/Søren/);

  expect(await screen.findByText('Met at the fair')).toBeOnTheScreen();
});

test('a queued create and rename show after a restart', async () => {
  const app = await restartOffline();
  await pressButton('Add contact');
  await enterText('Email', 'ada@example.com');
  await enterText('First name', 'Ada');
  await pressButton('Save');
  await pressButton(/ada@example.com/);
  await pressButton('Edit');
  await enterText('First name', 'Adah');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Adah' });

  app.unmount();
  await renderApp('contacts', { isConnected: false });

  expect(await screen.findByText('Adah')).toBeOnTheScreen();
});

test('a queued delete removes the contact from the list', async () => {
  await restartOffline();
  await pressButton(/Søren/);

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('1 person on this device')).toBeOnTheScreen();
});

test('a queued tag shows on the selected contact', async () => {
  await restartOffline();
  await pressButton('Select or export contacts');
  await pressButton('Select contacts');
  await pressButton(/Søren/);

  await pressButton('Change tags');
  await enterText('Tags to add', 'fair');
  await pressButton('Apply');

  expect(await screen.findByText(`${SOREN.email} · fair`)).toBeOnTheScreen();
  expect(screen.getByText(INES.email)).toBeOnTheScreen();
});

test('export is disabled, with the reason', async () => {
  await restartOffline();

  await pressButton('Select or export contacts');
  await pressButton('Export as CSV');

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});
