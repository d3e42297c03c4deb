import { screen } from '@testing-library/react-native';
import { FIXTURE_USER, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { MEMBER_FIXTURES } from './fixtures';

test('the chosen theme is applied after a restart', async () => {
  const { unmount } = await renderApp('settings');
  await pressButton('Dark', 'radio');
  unmount();

  const { services } = await renderApp('settings');

  expect(services.appearance.applyTheme).toHaveBeenLastCalledWith('dark');
});

test('the profile form saves the name', async () => {
  const { getInputs } = await renderApp('settings', {
    fixtures: { me_update: FIXTURE_USER },
  });

  await pressButton('Edit profile');
  await enterText('Your name', 'Maya Berg');
  await pressButton('Save');

  expect(getInputs('me_update')).toEqual([{ name: 'Maya Berg' }]);
});

test('the workspace form sends only the changed time zone', async () => {
  const { getInputs } = await renderApp('settings/workspace', {
    fixtures: {
      workspaces_update: FIXTURE_WORKSPACE,
      time_zones_list: {
        items: [{ id: 'America/New_York', name: 'Eastern Time' }],
      },
    },
  });

  await pressButton(/Time zone/);
  await pressButton(/New York/);
  await pressButton('Save');

  expect(getInputs('workspaces_update')).toEqual([
    { id: FIXTURE_WORKSPACE.id, timeZone: 'America/New_York' },
  ]);
});

test('a member is told who can change the workspace details', async () => {
  await renderApp('settings/workspace', { fixtures: MEMBER_FIXTURES });

  expect(
    await screen.findByText('Only Sam Okafor can change these.'),
  ).toBeOnTheScreen();
});

test('signing out ends the sign-in', async () => {
  const { services } = await renderApp('settings');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(services.auth.signOut).toHaveBeenCalled();
});
