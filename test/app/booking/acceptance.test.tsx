import { Linking } from 'react-native';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { BOOKING_FIXTURES, BOOKING_PAGE } from './fixtures';

// The slots are on a hosted page, so the server and browser tests check them.
test('acceptance check 6: the app sets up 30-minute slots with a 10-minute buffer, and opens the page', async () => {
  const app = await renderApp('booking-pages', { fixtures: BOOKING_FIXTURES });

  await pressButton('Create a booking page');
  await enterText('Title', 'Intro call');
  await enterText('Buffer', '10');
  await pressButton('Save');
  await pressButton('Open link');

  expect(app.getInputs('booking_pages_create')).toMatchObject([
    { slug: 'intro-call', durationMin: 30, bufferMin: 10 },
  ]);
  expect(Linking.openURL).toHaveBeenCalledWith(BOOKING_PAGE.url);
});
