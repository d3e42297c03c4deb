import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { SECOND_WORKSPACE, TWO_WORKSPACE_FIXTURES } from './fixtures';

const options = { fixtures: TWO_WORKSPACE_FIXTURES };

test('the switcher opens Home in the chosen workspace', async () => {
  await renderApp('workspaces', options);

  await pressButton(/Kiln House/);

  expect(await screen.findByText(/^Kiln House · /)).toBeOnTheScreen();
});

test('a launch link opens its screen in the workspace that it names', async () => {
  await renderApp(
    `settings/workspace?workspace=${SECOND_WORKSPACE.id}`,
    options,
  );

  expect(await screen.findByLabelText('Workspace name')).toHaveDisplayValue(
    'Kiln House',
  );
});

test('a link that arrives while the app is open switches workspace', async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  await renderApp('', options);
  const url = `worksprig://settings/workspace?workspace=${SECOND_WORKSPACE.id}`;

  await act(async () =>
    jest
      .mocked(Linking.addEventListener)
      .mock.calls.forEach(([, listener]) => listener({ url })),
  );

  expect(await screen.findByDisplayValue('Kiln House')).toBeOnTheScreen();
});

test('a link to a workspace that the user has left still opens the app', async () => {
  await renderApp(`settings/workspace?workspace=${SECOND_WORKSPACE.id}`);

  expect(await screen.findByLabelText('Workspace name')).toHaveDisplayValue(
    'Riverside Yoga',
  );
});

test('an invitation link for another address says whose it is', async () => {
  await renderApp('workspaces?invitee=ada%40example.com');

  expect(
    await screen.findByText(/That invitation is for ada@example.com/),
  ).toBeOnTheScreen();
});

test('an invitation link fills in the address at sign-in', async () => {
  await renderApp('workspaces?invitee=ada%2Bwork%40example.com', {
    isSignedIn: false,
  });

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(
    'ada+work@example.com',
  );
});
