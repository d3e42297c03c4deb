import { screen } from '@testing-library/react-native';
import { ApiError } from '@worksprig/core/client';
import { pickDateTime } from '../calendar/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { BOOKING_FIXTURES, BOOKING_PAGE } from './fixtures';

const { id } = BOOKING_PAGE;

function renderForm(fixtures = {}) {
  return renderApp(`booking-pages/edit?id=${id}`, {
    fixtures: { ...BOOKING_FIXTURES, ...fixtures },
  });
}

test('a taken slug is shown by its field', async () => {
  const problem = {
    title: 'Conflict',
    status: 409,
    code: 'slug_taken',
    detail: 'Conflict.',
    errors: { slug: 'This link is taken.' },
  };
  await renderForm({
    booking_pages_update: () => Promise.reject(new ApiError(problem)),
  });

  await enterText('Link name', 'taken');
  await pressButton('Save');

  expect(await screen.findByText('This link is taken.')).toBeOnTheScreen();
});

test('a window that ends at midnight is saved as 24:00', async () => {
  const app = await renderForm();

  await pickDateTime('Monday to', '00:00');
  await pressButton('Save');

  expect(app.getInputs('booking_pages_update')).toEqual([
    { id, windows: [{ weekday: 1, from: '10:00', to: '24:00' }] },
  ]);
});

test('a window that ends before it starts is refused', async () => {
  await renderForm();

  await pickDateTime('Monday to', '09:00');
  await pressButton('Save');

  expect(
    await screen.findByText('Choose an end that is after the start.'),
  ).toBeOnTheScreen();
});

test('a span of days off is saved as its dates', async () => {
  const app = await renderForm();

  await pressButton('Add days off');
  await pickDateTime('First day', '12:00', '2097-06-30');
  await pickDateTime('Last day', '12:00', '2097-07-02');
  await pressButton('Add');
  await pressButton('Save');

  expect(app.getInputs('booking_pages_update')).toEqual([
    { id, daysOff: ['2097-06-30', '2097-07-01', '2097-07-02'] },
  ]);
});

test('the switch turns a page off', async () => {
  const app = await renderApp(`booking-pages/${id}`, {
    fixtures: BOOKING_FIXTURES,
  });

  await pressButton('Taking bookings', 'switch');

  expect(app.getInputs('booking_pages_update')).toEqual([
    { id, active: false },
  ]);
});
