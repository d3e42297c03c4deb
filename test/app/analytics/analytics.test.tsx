import { screen } from '@testing-library/react-native';
import { FIXTURE_CAMPAIGN } from '../../../dev/app/campaignFixtures';
import { buildFixturePage, FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { buildAnalyticsFixture } from '../../../dev/app/homeFixtures';
import { pressButton, renderApp } from '../support/renderApp';

const PAST_WEEK_PATH = 'analytics?days=7&to=2020-03-14';
const CAMPAIGN = {
  id: FIXTURE_CAMPAIGN.id,
  title: 'Spring timetable',
  startedAt: '2020-03-09T09:00:00.000Z',
  sent: 200,
  opened: 90,
  funnel: { clicked: 12, booked: 4, signed: 1 },
};

test('a chart compares each day with the period before', async () => {
  await renderApp(PAST_WEEK_PATH);

  expect(
    await screen.findByLabelText(
      /^Bookings\. 8 Mar: 3 \(before: 2\).*14 Mar: 3 \(before: 2\)$/,
    ),
  ).toBeOnTheScreen();
});

test('a quarter is charted by week', async () => {
  await renderApp('analytics');

  await pressButton('Quarter', 'radio');

  expect(
    await screen.findByLabelText(/^Site views\. [^:]+: 21 \(before: 14\)/),
  ).toBeOnTheScreen();
});

test.each([
  ['Earlier period', '1–7 Mar 2020'],
  ['Later period', '15–21 Mar 2020'],
])('%s shows %s', async (buttonName, expectedPeriod) => {
  await renderApp(PAST_WEEK_PATH);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedPeriod)).toBeOnTheScreen();
});

test('a number of the funnel opens its people', async () => {
  const app = await renderApp('analytics', {
    fixtures: {
      analytics_get: { ...buildAnalyticsFixture({}), campaigns: [CAMPAIGN] },
      analytics_list_funnel_contacts: buildFixturePage(FIXTURE_CONTACT),
    },
  });

  await pressButton('Signed: 1 person');

  expect(await screen.findByText('Zoë Martin')).toBeOnTheScreen();
  expect(app.getInputs('analytics_list_funnel_contacts')).toContainEqual({
    id: CAMPAIGN.id,
    stage: 'signed',
  });
});
