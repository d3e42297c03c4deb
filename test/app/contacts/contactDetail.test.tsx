import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildFixturePage,
  FIXTURE_CONTACT,
  FIXTURE_USER,
} from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { buildContact } from './buildContact';

const { id, createdAt } = FIXTURE_CONTACT;

function renderDetail(fields, fixtures) {
  return renderApp(`contacts/${id}`, {
    fixtures: { contacts_get: { ...FIXTURE_CONTACT, ...fields }, ...fixtures },
  });
}

test.each([
  [{ phone: '+44 (0)20 7946 0000 ext. 12' }, /Call/, 'tel:+442079460000'],
  [{ email: 'a?b@example.com' }, /Send an email/, 'mailto:a%3Fb@example.com'],
])(
  'tapping %j opens the device app',
  async (fields, buttonName, expectedUrl) => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderDetail(fields);

    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);

test('an address with three bounces is marked as excluded', async () => {
  await renderDetail({ bounceCount: 3 });

  expect(
    await screen.findByText(
      /3 emails to this address bounced\. Campaigns no longer go to it/,
    ),
  ).toBeOnTheScreen();
});

test('the consent history shows the wording that the person agreed to', async () => {
  const event = {
    id,
    createdAt,
    consent: 'opted_in',
    source: 'Newsletter',
    wording: 'Send me news',
    mergedEmail: null,
  };
  await renderDetail({}, { contacts_consent_history: buildFixturePage(event) });

  await pressButton(/Sign-up sheet/);

  expect(await screen.findByText('“Send me news”')).toBeOnTheScreen();
});

test('a merge keeps the chosen address', async () => {
  const other = buildContact(1);
  const app = await renderDetail(
    {},
    {
      contacts_list: buildFixturePage(FIXTURE_CONTACT, other),
      contacts_merge: other,
    },
  );
  await pressButton('More actions');
  await pressButton('Merge with a duplicate');
  await pressButton(/Person 1/);

  await pressButton(/Person 1/, 'radio');
  await pressButton('Merge');

  expect(app.getInputs('contacts_merge')).toEqual([
    { id: other.id, duplicateId: id },
  ]);
});

test('a new follow-up is assigned to the user by default', async () => {
  const createFollowUp = input => ({
    ...input,
    id,
    createdAt,
    contactName: 'Zoë',
    done: false,
  });
  const app = await renderDetail({}, { follow_ups_create: createFollowUp });

  await pressButton('Follow up');
  await enterText('Note', 'Send the quote');
  await pressButton('Save');

  expect(app.getInputs('follow_ups_create')).toMatchObject([
    { contactId: id, note: 'Send the quote', assigneeId: FIXTURE_USER.id },
  ]);
});
