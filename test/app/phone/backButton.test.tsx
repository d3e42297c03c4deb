import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildFixturePage } from '../../../dev/app/fixtures';
import { interceptBackButton } from '../../../phone/interceptBackButton';
import { buildContact } from '../contacts/buildContact';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const services = { interceptBackButton };
const handlers = new Set();

jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });

/** Returns false when no handler consumed the press, which closes the app. */
function pressBack() {
  let isHandled = false;
  act(() => {
    isHandled = [...handlers].reverse().some(handler => handler());
  });
  return isHandled;
}

async function openCodeStep() {
  await renderApp('', { isSignedIn: false, services });
  await enterText('Email', 'maya@riverside.example');
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
}

test('Back returns from the code step to the email step', async () => {
  await openCodeStep();

  pressBack();

  expect(screen.getByText('Welcome to Worksprig')).toBeOnTheScreen();
});

test('Back on the email step is left to the system', async () => {
  await openCodeStep();
  pressBack();

  expect(pressBack()).toBe(false);
});

test('Back ends the selection of contacts', async () => {
  const contact = buildContact(1, { firstName: 'Ada', lastName: 'Okafor' });
  await renderApp('contacts', {
    services,
    fixtures: { contacts_list: buildFixturePage(contact) },
  });
  fireEvent(await screen.findByText('Ada Okafor'), 'longPress');
  await screen.findByText('1 selected');

  pressBack();

  expect(screen.getByRole('heading', { name: 'Contacts' })).toBeOnTheScreen();
});
