import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { SITE, SITE_FIXTURES as fixtures } from './fixtures';

const { id } = SITE;
const listPaths = content => content.pages.map(page => page.path);

test('a new site starts with three pages', async () => {
  const app = await renderApp('sites', { fixtures });

  await pressButton('Create a site');
  await pressButton('Create site');

  expect(app.getInputs('sites_create').map(listPaths)).toEqual([
    ['/', '/about', '/contact'],
  ]);
});

test('a repeated address gets a message by its field', async () => {
  const app = await renderApp(`sites/${id}`, { fixtures });
  await pressButton('Add a page');

  await enterText('Title', 'About');
  await pressButton('Add page');

  expect(
    screen.getByText('Another page already has this address.'),
  ).toBeOnTheScreen();
  expect(app.getInputs('sites_update')).toEqual([]);
});

test('a page moves up the menu', async () => {
  const app = await renderApp(`sites/${id}`, { fixtures });

  await pressButton('Actions for Contact');
  await pressButton('Move up');

  expect(app.getInputs('sites_update').map(listPaths)).toEqual([
    ['/', '/contact', '/about'],
  ]);
});

test('a page is deleted after a confirmation', async () => {
  const app = await renderApp(`sites/${id}`, { fixtures });

  await pressButton('Actions for About');
  await pressButton('Delete page');
  await pressButton('Delete');

  expect(app.getInputs('sites_update').map(listPaths)).toEqual([
    ['/', '/contact'],
  ]);
});

test('buttons follow a page to its new address', async () => {
  const app = await renderApp(`sites/${id}`, { fixtures });
  await pressButton('Actions for Contact');
  await pressButton('Rename and settings');

  await enterText('Address', 'hello');
  await pressButton('Save');

  expect(app.getInputs('sites_update')[0].pages[0].blocks[0].url).toBe(
    '/hello',
  );
});

test('a site is unpublished after a confirmation', async () => {
  const app = await renderApp(`sites/${id}`, { fixtures });

  await pressButton('Site actions');
  await pressButton('Unpublish');
  await pressButton('Unpublish');

  expect(app.getInputs('sites_unpublish')).toEqual([{ id }]);
});

test('Publish is disabled offline', async () => {
  const app = await renderApp(`sites/${id}`, { fixtures });
  await screen.findByText('Unpublished changes');

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('analytics loads the chosen period', async () => {
  const app = await renderApp(`sites/${id}/analytics`, { fixtures });

  await pressButton('90 days', 'radio');

  expect(app.getInputs('sites_stats').at(-1)).toEqual({ id, days: 90 });
  expect(screen.getByText('Direct')).toBeOnTheScreen();
});

test('a domain whose record is missing says so', async () => {
  const site = {
    ...SITE,
    domain: { name: 'www.harbour.example', isVerified: false, records: [] },
  };
  await renderApp(`sites/${id}/address`, {
    fixtures: { sites_get: site, sites_verify_domain: site },
  });

  await pressButton('Check now');

  expect(
    await screen.findByText(/can’t see the TXT record yet/),
  ).toBeOnTheScreen();
});
