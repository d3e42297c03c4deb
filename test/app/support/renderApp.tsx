import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NetworkError } from '@worksprig/core/client';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { createFixtureClient } from '../../../dev/app/fixtureClient';
import { FIXTURE_USER, FIXTURES } from '../../../dev/app/fixtures';
import { writeSession } from '../../../src/repositories/sessionRepository';
import { createAuthFake } from './authFake';
import { createDeviceFakes } from './deviceFakes';

notifyManager.setNotifyFunction(notify => act(notify));

// Session, navigator, lazy screen and query each start only after the previous one has rendered.
const UPDATE_ROUND_COUNT = 4;

export async function flushUpdates() {
  for (let round = 0; round < UPDATE_ROUND_COUNT; round++) {
    await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  }
}

/**
 * Renders the whole app at the deep link `path`, on the fixture client and fake devices.
 * `fixtures` adds or replaces outputs by operation name; a function receives the input.
 */
export async function renderApp(
  path = '',
  {
    fixtures,
    services: serviceOverrides,
    isSignedIn = true,
    isConnected = true,
  } = {},
) {
  const allFixtures = { ...FIXTURES, ...fixtures };
  const client = createFixtureClient(allFixtures);
  const devices = createDeviceFakes({ isConnected });
  const receivedCalls = [];

  async function callOperation(operation, input, options) {
    if (!devices.network.isConnected()) {
      throw new NetworkError();
    }
    receivedCalls.push({ name: operation.name, input, options });
    return client.call(operation, input);
  }

  const services = {
    ...devices,
    api: { ...client, call: callOperation },
    auth: createAuthFake(FIXTURE_USER),
    ...serviceOverrides,
  };
  if (isSignedIn) {
    await writeSession(client.serverUrl, {
      user: FIXTURE_USER,
      workspaces: allFixtures.workspaces_list.items,
    });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`worksprig://${path}`);
  const { unmount } = render(<App services={services} />);
  await flushUpdates();

  return {
    services,
    unmount,
    /** The inputs with which the operation `name` reached the server. */
    getInputs: name =>
      receivedCalls
        .filter(received => received.name === name)
        .map(received => received.input),
    setConnected: value => act(async () => devices.network.setConnected(value)),
  };
}

/** Presses the last matching control, which is the one in the topmost sheet or dialog. */
export async function pressButton(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
  await flushUpdates();
}

export async function enterText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}
