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

test('an edit sends only the changed and the removed custom fields', async () => {
  const contact = {
    ...FIXTURE_CONTACT,
    customFields: { City: 'Bath', Size: 'M', Team: 'Red' },
  };
  const app = await renderApp(`contacts/edit?id=${id}`, {
    fixtures: { contacts_get: contact, contacts_update: contact },
  });

  await enterText('City', 'Leeds');
  await pressButton('Remove Size');
  await pressButton('Save');

  expect(app.getInputs('contacts_update')).toEqual([
    { id, customFields: { City: 'Leeds', Size: '' } },
  ]);
});

test('opting in asks for a source instead of reusing the reason of a reset', async () => {
  const contact = {
    ...FIXTURE_CONTACT,
    consent: 'unknown',
    consentSource: 'Email address changed',
  };
  await renderApp(`contacts/edit?id=${id}`, {
    fixtures: { contacts_get: contact },
  });

  await pressButton('Opted in', 'radio');
  await pressButton('Save');

  expect(
    await screen.findByText('Say how this person opted in.'),
  ).toBeOnTheScreen();
});
