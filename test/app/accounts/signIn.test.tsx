import { act, screen } from '@testing-library/react-native';
import { buildFixturePage } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const email = 'maya@riverside.example';

async function requestCode() {
  await enterText('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
}

async function completeSignIn({ auth }) {
  await requestCode();
  await enterText('Code', auth.getCode(email));
  await pressButton('Sign in');
}

test('a malformed address gets a message beside the field', async () => {
  await renderApp('', { isSignedIn: false });

  await enterText('Email', 'maya');
  await pressButton('Email me a code');

  expect(
    await screen.findByText('Enter an email address like name@example.com.'),
  ).toBeOnTheScreen();
});

test('a wrong code shows the message from the server', async () => {
  await renderApp('', { isSignedIn: false });
  await requestCode();

  await enterText('Code', '000000');
  await pressButton('Sign in');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

test('a new user is asked to name a workspace', async () => {
  const { services } = await renderApp('', {
    isSignedIn: false,
    fixtures: { workspaces_list: buildFixturePage() },
  });

  await completeSignIn(services);

  expect(await screen.findByText('Name your workspace')).toBeOnTheScreen();
});

test('a deep link opens after sign-in', async () => {
  const { services } = await renderApp('contacts', { isSignedIn: false });

  await completeSignIn(services);

  expect(await screen.findByText('Zoë Martin')).toBeOnTheScreen();
});

test('a refused refresh returns to sign-in', async () => {
  const { services } = await renderApp('contacts');
  await screen.findByText('Zoë Martin');

  await act(async () => services.auth.endSession());

  expect(await screen.findByText('Welcome to Worksprig')).toBeOnTheScreen();
});
