import { screen, waitFor } from '@testing-library/react-native';
import { FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const { id } = FIXTURE_CONTACT;

test('an edit sends only the changed field', async () => {
  const app = await renderApp(`contacts/edit?id=${id}`, {
    fixtures: { contacts_update: FIXTURE_CONTACT },
  });

  await enterText('Last name', 'Marten');
  await pressButton('Save');

  await waitFor(() =>
    expect(app.getInputs('contacts_update')).toEqual([
      { id, lastName: 'Marten' },
    ]),
  );
});

test('leaving with unsaved changes asks first', async () => {
  await renderApp('contacts/edit');
  await enterText('Email', 'ada@example.com');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
