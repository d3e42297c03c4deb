import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CAMPAIGN_FIXTURES,
  FIXTURE_CAMPAIGN,
} from '../../../dev/app/campaignFixtures';
import { pressButton, renderApp } from '../support/renderApp';

const { id, createdAt } = FIXTURE_CAMPAIGN;
const DETAIL_PATH = `campaigns/${id}`;

function renderReport(fields) {
  const campaign = {
    ...FIXTURE_CAMPAIGN,
    startedAt: createdAt,
    recipientCount: 250,
    ...fields,
  };
  return renderApp(DETAIL_PATH, {
    fixtures: {
      campaigns_get: campaign,
      campaigns_stop: campaign,
      campaigns_resend: campaign,
    },
  });
}

test('a short balance blocks the send with a link to the store', async () => {
  await renderApp(DETAIL_PATH, {
    fixtures: {
      campaigns_quote: { ...CAMPAIGN_FIXTURES.campaigns_quote, balance: 0 },
    },
  });

  await pressButton('Review and send');

  expect(
    await screen.findByRole('button', { name: 'Get credits' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send to/ })).toBeNull();
});

test('sending is disabled offline', async () => {
  const app = await renderApp(DETAIL_PATH);
  await screen.findByText('Review and send');

  await app.setConnected(false);

  expect(
    screen.getByRole('button', { name: 'Review and send' }),
  ).toBeDisabled();
});

test('a campaign is scheduled for the chosen time', async () => {
  const scheduledAt = '2099-03-08T09:30:00.000Z';
  const app = await renderApp(DETAIL_PATH);
  await pressButton('Review and send');
  await pressButton('Later', 'radio');
  await act(async () =>
    fireEvent(
      screen.getByLabelText('Send on date'),
      'change',
      new Date(scheduledAt),
    ),
  );

  await pressButton('Schedule');

  expect(app.getInputs('campaigns_send')).toMatchObject([{ scheduledAt }]);
});

test('a waiting campaign says why', async () => {
  const notice = 'The mail server can’t be reached.';

  await renderReport({ status: 'sending', notice });

  expect(await screen.findByText(notice)).toBeOnTheScreen();
});

test('a send stops after a confirmation', async () => {
  const app = await renderReport({ status: 'sending' });

  await pressButton('Stop sending');
  await pressButton('Stop');

  expect(app.getInputs('campaigns_stop')).toEqual([{ id }]);
});

test('uncertain messages are sent again only after a warning', async () => {
  const app = await renderReport({ status: 'sent', uncertainCount: 3 });

  await pressButton('Send again');
  expect(await screen.findByText(/would get it twice/)).toBeOnTheScreen();
  await pressButton('Send them');

  expect(app.getInputs('campaigns_resend')).toEqual([
    { id, group: 'uncertain' },
  ]);
});

test('the report says when the server receives no bounces', async () => {
  await renderReport({ status: 'sent' });

  expect(
    await screen.findByText(/isn’t set up to receive them/),
  ).toBeOnTheScreen();
});
