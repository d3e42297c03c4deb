import { randomUUID } from 'node:crypto';
import { bookSlot } from '@worksprig/core/booking';
import { buildBookingInput, createSamplePage } from '../server/booking/samples';
import { createSampleEvent } from '../server/calendar/samples';
import { extractLink } from '../server/support/testAccounts';
import { generateEmail } from '../server/support/testClient';
import {
  expect,
  expectAccessiblePage,
  getButton,
  getField,
  getText,
  server,
  signInAs,
  test,
} from './support/fixtures';

const now = new Date();
/** The 15th of next month. */
const DATE = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 15))
  .toISOString()
  .slice(0, 10);

// Tokyo has no clock changes, so its times are the same on any date.
test.use({ timezoneId: 'Asia/Tokyo' });

async function openDate(page, url) {
  await page.goto(`${url}?date=${DATE.replace(/15$/, '01')}`);
  await expect(page.getByLabel('Time zone')).toHaveValue('Asia/Tokyo');
  await page.getByRole('link', { name: / 15 / }).click();
  await expect(page.getByRole('radiogroup')).toHaveAccessibleName(/ 15 /);
}

function getTimes(page) {
  return page.getByRole('radiogroup').locator('label');
}

test('acceptance check 6: no slot is offered before 10:40', async ({
  page,
}) => {
  const owner = await server.createOwner({ timeZone: 'Asia/Tokyo' });
  await createSampleEvent(owner, {
    start: `${DATE}T10:00:00+09:00`,
    end: `${DATE}T10:30:00+09:00`,
  });
  await signInAs(page, owner.user.email, 'booking-pages');
  await getButton(page, 'Create a booking page').click();
  await getField(page, 'Title').fill(`Call ${randomUUID().slice(0, 8)}`);
  await getField(page, 'Duration').fill('30');
  await getField(page, 'Buffer').fill('10');
  await getButton(page, 'Saturday', 'checkbox').click();
  await getButton(page, 'Sunday', 'checkbox').click();
  await getField(page, 'Monday from').fill('10:00');
  await getField(page, 'Monday to').fill('13:00');
  await getButton(page, 'Copy Monday to all open days').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();

  await openDate(page, await getText(page, /\/book\/call-/).innerText());

  await expect(getTimes(page)).toHaveText(['10:40', '11:20', '12:00']);
});

test('a guest books in their own zone, reschedules and cancels', async ({
  page,
}) => {
  const owner = await server.createOwner();
  const { id, url } = await createSamplePage(owner, {
    timeZone: 'UTC',
    questions: ['Any injuries?'],
  });
  const email = generateEmail('guest');

  await openDate(page, url);
  await expect(getTimes(page)).toHaveText(['18:00', '19:00', '20:00']);
  await getButton(page, '18:00', 'radio').check();
  await getField(page, 'Name').fill('Grace Guest');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Any injuries?').fill('A sore knee');
  await expectAccessiblePage(page);
  await getButton(page, 'Confirm booking').click();
  await expect(getText(page, 'You’re booked')).toBeVisible();

  await page.goto(
    extractLink(
      await server.waitForMail(email, /^Booking confirmed/),
      '/booking/',
    ),
  );
  await getButton(page, 'Reschedule', 'link').click();
  await getButton(page, '20:00', 'radio').check();
  await getButton(page, 'Confirm new time').click();
  await expect(page.getByText('20:00–21:00')).toBeVisible();
  await server.waitForMail(email, /^Booking moved/);

  await getButton(page, 'Cancel', 'link').click();
  await getButton(page, 'Cancel booking').click();
  await expect(getText(page, 'Booking cancelled')).toBeVisible();

  await signInAs(page, owner.user.email, `booking-pages/${id}`);
  await getButton(page, 'Cancelled', 'radio').click();
  await expect(getText(page, 'A sore knee')).toBeVisible();
});

test('the loser of a race sees fresh times and keeps what was typed', async ({
  page,
}) => {
  const bookingPage = await createSamplePage(await server.createOwner(), {
    timeZone: 'UTC',
  });
  await openDate(page, bookingPage.url);
  await getButton(page, '18:00', 'radio').check();
  await getField(page, 'Name').fill('Lena Late');
  await getField(page, 'Email').fill(generateEmail('guest'));
  await server.guest.call(
    bookSlot,
    buildBookingInput(bookingPage, `${DATE}T09:00:00Z`),
  );

  await getButton(page, 'Confirm booking').click();

  await expect(page.getByRole('alert')).toContainText('Slot taken');
  await expect(getTimes(page)).toHaveText(['19:00', '20:00']);
  await page.getByRole('link', { name: / 16 / }).click();
  await getButton(page, '18:00', 'radio').check();
  await getButton(page, 'Confirm booking').click();
  await expect(getText(page, 'For Lena Late')).toBeVisible();
});
