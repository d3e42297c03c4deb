import { screen } from '@testing-library/react-native';
import { FIXTURE_CAMPAIGN } from '../../../dev/app/campaignFixtures';
import { buildFixturePage, FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

const { id, stats, createdAt } = FIXTURE_CAMPAIGN;

test('acceptance check 2: the confirmation counts only the opted-in recipient', async () => {
  const app = await renderApp(`campaigns/${id}`);

  await pressButton('Review and send');
  expect(await screen.findByText(/Leaves out 1 contact/)).toBeOnTheScreen();
  await pressButton('Send to 1 person');

  expect(app.getInputs('campaigns_send')).toEqual([
    { id, expectedRevision: 1 },
  ]);
});

test('acceptance check 3: the report counts an unsubscribe and leads to the contact', async () => {
  const contact = {
    ...FIXTURE_CONTACT,
    consent: 'unsubscribed',
    consentSource: 'Unsubscribe link',
  };
  await renderApp(`campaigns/${id}`, {
    fixtures: {
      campaigns_get: {
        ...FIXTURE_CAMPAIGN,
        status: 'sent',
        startedAt: createdAt,
        stats: { ...stats, sent: 1, delivered: 1, unsubscribed: 1 },
      },
      campaigns_list_recipients: buildFixturePage({
        ...contact,
        at: createdAt,
      }),
      contacts_get: contact,
    },
  });

  await pressButton('Unsubscribed: 1');
  await pressButton(/Zoë Martin/);

  expect(await screen.findByText('Unsubscribe link')).toBeOnTheScreen();
});
