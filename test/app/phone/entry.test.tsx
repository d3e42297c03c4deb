import './nativeMocks';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Linking } from 'react-native';
import { enterText, pressButton } from '../support/renderApp';

test('index.js boots to sign-in and calls the configured server with the device name', async () => {
  process.env.WORKSPRIG_SERVER_URL = 'https://work.example.com';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const request = jest
    .spyOn(axios, 'request')
    .mockResolvedValue({ status: 200, data: {} });
  require('../../../index');
  const PhoneApp = registerComponent.mock.calls.find(
    ([name]) => name === 'Worksprig',
  )[1]();

  render(<PhoneApp />);
  await enterText('Email', 'maya@example.com');
  await pressButton('Email me a code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(request.mock.lastCall[0]).toMatchObject({
    url: 'https://work.example.com/auth/email',
    headers: { 'X-Device-Name': encodeURIComponent('Zoë’s phone') },
  });
});
