import { screen } from '@testing-library/react-native';
import { FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const RESULT = {
  type: 'contact',
  id: FIXTURE_CONTACT.id,
  title: 'Zoë Martin',
  detail: FIXTURE_CONTACT.email,
};

async function searchFromHome(output) {
  const app = await renderApp('home', {
    fixtures: { search_list: { truncatedTypes: [], ...output } },
  });
  await pressButton('Search');
  await enterText('Search your workspace', 'zoe');
  return app;
}

test('a result opens its record', async () => {
  await searchFromHome({ items: [RESULT] });

  await pressButton(/Zoë Martin/);

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('a truncated group offers more of its type', async () => {
  const app = await searchFromHome({
    items: [RESULT],
    truncatedTypes: ['contact'],
  });

  await pressButton('More contacts');

  expect(app.getInputs('search_list').at(-1)).toEqual({
    q: 'zoe',
    type: 'contact',
    limit: 50,
  });
});

test('a search without matches says so', async () => {
  await searchFromHome({ items: [] });

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
