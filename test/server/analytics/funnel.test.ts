import {
  FUNNEL_STAGES,
  getAnalytics,
  listFunnelContacts,
} from '@worksprig/core/analytics';
import { cancelBooking } from '@worksprig/core/booking';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { arrangeDelivery } from '../campaigns/support/campaignHelpers';
import { startTestServer } from '../support/testServer';
import { createBookingAt, signAgreementAt } from './support';

const server = await startTestServer();
const CLICK_TIME_MS = Date.parse('2026-03-10T12:00:00Z');

function getInstantAfterClick(dayCount) {
  return new Date(CLICK_TIME_MS + dayCount * DAY_MS);
}

/** `bookingDays` and `signatureDays` are counted from the click. */
async function arrangeJourney({
  hasClicked = true,
  bookingDays = [],
  signatureDays = [],
}) {
  const { owner, contact, id } = await arrangeDelivery(server);
  await server.query(
    'update campaign_recipients set clicked_at = $2 where campaign_id = $1',
    [id, hasClicked ? getInstantAfterClick(0) : null],
  );
  const bookings = [];
  for (const dayCount of bookingDays) {
    bookings.push(
      await createBookingAt(
        server,
        owner,
        contact.email,
        getInstantAfterClick(dayCount),
      ),
    );
  }
  for (const dayCount of signatureDays) {
    await signAgreementAt(
      server,
      owner,
      contact.email,
      getInstantAfterClick(dayCount),
    );
  }
  return { owner, contact, id, bookings };
}

async function readStageCounts(client) {
  const { campaigns } = await client.call(getAnalytics);
  return FUNNEL_STAGES.map(stage => campaigns[0].funnel[stage]);
}

test.each([
  ['a click alone', {}, [1, 0, 0]],
  ['no click', { hasClicked: false, bookingDays: [1] }, [0, 0, 0]],
  [
    'repeated bookings and signatures',
    { bookingDays: [1, 5], signatureDays: [2, 3] },
    [1, 1, 1],
  ],
  [
    'a booking before the click',
    { bookingDays: [-0.001], signatureDays: [2] },
    [1, 0, 0],
  ],
  [
    'a signature before the booking',
    { bookingDays: [-1, 3], signatureDays: [2] },
    [1, 1, 0],
  ],
  [
    'both at the end of day 30',
    { bookingDays: [30], signatureDays: [30] },
    [1, 1, 1],
  ],
  ['a booking after day 30', { bookingDays: [30.001] }, [1, 0, 0]],
  [
    'a signature after day 30',
    { bookingDays: [20], signatureDays: [30.001] },
    [1, 1, 0],
  ],
])('the funnel of %s', async (_, journey, expectedCounts) => {
  const { owner } = await arrangeJourney(journey);

  expect(await readStageCounts(owner)).toEqual(expectedCounts);
});

test('a cancelled booking leaves the funnel', async () => {
  const { owner, bookings } = await arrangeJourney({ bookingDays: [1] });

  await owner.call(cancelBooking, { id: bookings[0].id });

  expect(await readStageCounts(owner)).toEqual([1, 0, 0]);
});

test('each stage lists the people that it counts', async () => {
  const { owner, contact, id } = await arrangeJourney({ bookingDays: [1] });

  const pages = await Promise.all(
    FUNNEL_STAGES.map(stage => owner.call(listFunnelContacts, { id, stage })),
  );

  expect(pages.map(page => page.items.map(item => item.id))).toEqual([
    [contact.id],
    [contact.id],
    [],
  ]);
});

test('a member does not see the signature of another’s agreement', async () => {
  const { owner } = await arrangeJourney({
    bookingDays: [1],
    signatureDays: [2],
  });

  expect(await readStageCounts(await server.createMember(owner))).toEqual([
    1, 1, 0,
  ]);
});
