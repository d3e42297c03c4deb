import { screen, waitFor } from '@testing-library/react-native';
import { buildFixturePage } from '../../../dev/app/fixtures';
import { enterText, pressButton } from '../support/renderApp';
import { freezeDate, HABIT, renderFocus, TODAY } from './fixtures';

freezeDate();

test('acceptance check 5: with 0 credits the coach is blocked with a link to the store', async () => {
  const { services } = await renderFocus('coach');
  services.api.forceFailure('402');

  await enterText('Ask your coach', 'Any advice?');
  await pressButton('Send');

  expect(
    await screen.findByRole('button', { name: 'Get credits' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue('Any advice?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('acceptance check 9: a habit checked off offline syncs on reconnect', async () => {
  let habit = HABIT;
  const app = await renderFocus('habits', {
    habits_list: () => buildFixturePage(habit),
    habits_add_check_in({ date }) {
      habit = { ...habit, checkIns: [...habit.checkIns, date] };
      return habit;
    },
  });
  await screen.findByText('2 days in a row');
  await app.setConnected(false);

  await pressButton('Stretch, today', 'checkbox');
  expect(await screen.findByText('3 days in a row')).toBeOnTheScreen();
  expect(app.getInputs('habits_add_check_in')).toEqual([]);

  await app.setConnected(true);
  await waitFor(() =>
    expect(app.getInputs('habits_add_check_in')).toEqual([
      { id: HABIT.id, date: TODAY },
    ]),
  );
  expect(await screen.findByText('3 days in a row')).toBeOnTheScreen();
});
