import { screen } from '@testing-library/react-native';
import { buildFixturePage } from '../../../dev/app/fixtures';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: an empty contact list offers Add and Import', async () => {
  await renderApp('contacts', {
    fixtures: {
      contacts_list: buildFixturePage(),
      contacts_count: { total: 0, optedIn: 0 },
    },
  });

  expect(await screen.findByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});
