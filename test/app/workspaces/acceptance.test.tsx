import { screen } from '@testing-library/react-native';
import {
  buildFixturePage,
  FIXTURE_USER,
  FIXTURE_WORKSPACE,
} from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const apiKey = {
  id: '00000000-0000-4000-8000-0000000000a4',
  workspaceId: FIXTURE_WORKSPACE.id,
  userId: FIXTURE_USER.id,
  label: 'Website',
  prefix: 'worksprig_abcd',
  createdAt: FIXTURE_USER.createdAt,
  lastUsedAt: null,
  revokedAt: null,
};

async function createKey(createdKey) {
  const app = await renderApp('settings/api-keys', {
    fixtures: { api_keys_create: createdKey },
  });
  await pressButton('Create a key');
  await enterText('Label', 'Website');
  await pressButton('Create key');
  return app;
}

test('acceptance check 11: revoking a key reaches the server and shows as revoked', async () => {
  let storedKey = apiKey;
  await renderApp('settings/api-keys', {
    fixtures: {
      api_keys_list: () => buildFixturePage(storedKey),
      api_keys_delete: () =>
        (storedKey = { ...apiKey, revokedAt: apiKey.createdAt }),
    },
  });

  await pressButton('Revoke Website');
  await pressButton('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('a new key’s secret can be copied', async () => {
  const { services } = await createKey({
    ...apiKey,
    secret: 'worksprig_abcdefgh',
  });

  await pressButton('Copy key');

  expect(services.sharing.copyText).toHaveBeenCalledWith('worksprig_abcdefgh');
});

test('a replayed creation without the secret says what to do', async () => {
  await createKey(apiKey);

  expect(
    await screen.findByText(/Create another, and revoke the first/),
  ).toBeOnTheScreen();
});
