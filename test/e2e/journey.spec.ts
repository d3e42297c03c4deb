import { setTimeout as delay } from 'node:timers/promises';
import { getCampaign, sendCampaign } from '@worksprig/core/campaigns';
import { listContacts } from '@worksprig/core/contacts';
import { buildPdf } from '../server/agreements/support/pdfs';
import { createSamplePage } from '../server/booking/samples';
import { createSampleCampaign } from '../server/campaigns/samples';
import { createSampleMailingList } from '../server/mailingLists/samples';
import { createPublishedSite } from '../server/sites/samples';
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
import {
  finishSigning,
  openSigningLink,
  typeSignature,
  uploadPdf,
} from './support/signing';

// The server takes a link fetched this soon after delivery for a mail scanner.
const DELIVERY_SCAN_WINDOW_MS = 10_000;

async function subscribeOnSite(guestPage, owner, email) {
  const list = await createSampleMailingList(owner);
  const site = await createPublishedSite(owner, {
    pages: [
      { path: '/', blocks: [{ type: 'mailingList', mailingListId: list.id }] },
    ],
  });
  await guestPage.goto(site.url);
  await getField(guestPage, 'Your email').fill(email);
  await getButton(guestPage, 'Subscribe').click();
  const message = await server.waitForMail(email, /^Confirm/);
  await guestPage.goto(extractLink(message, '/join/confirm/'));
  await getButton(guestPage, 'Yes, subscribe me').click();
  await expect(getText(guestPage, 'You’re subscribed')).toBeVisible();
}

async function bookFromCampaign(guestPage, owner, email) {
  const { url } = await createSamplePage(owner);
  const { id } = await createSampleCampaign(owner, {
    bodyBlocks: [{ type: 'button', label: 'Book a call', url }],
  });
  await owner.call(sendCampaign, { id });
  const message = await server.waitForMail(email, /^Spring timetable/);
  const readCampaign = () => owner.call(getCampaign, { id });
  await expect.poll(readCampaign).toMatchObject({ status: 'sent' });
  await delay(DELIVERY_SCAN_WINDOW_MS);
  await guestPage.goto(extractLink(message, '/links/'));
  await expect(guestPage.getByLabel('Time zone')).toHaveValue('Europe/London');
  await guestPage.getByRole('radio').last().check();
  await getField(guestPage, 'Name').fill('Grace Guest');
  // Another spelling of the address must not make a second contact.
  await getField(guestPage, 'Email').fill(email.toUpperCase());
  await getButton(guestPage, 'Confirm booking').click();
  await expect(getText(guestPage, 'You’re booked')).toBeVisible();
  await expect.poll(readCampaign).toMatchObject({ stats: { clicked: 1 } });
}

async function sendAgreementFromContact(page, email) {
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(email);
  await getText(page, email).click();
  await getButton(page, 'Send agreement').click();
  await uploadPdf(page, await buildPdf());
  await expect(getField(page, 'Email')).toHaveValue(email);
  await getButton(page, 'Next').click();
  await getButton(page, 'Add signature field').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Send').click();
}

test.use({ timezoneId: 'Europe/London' });

test('a guest who subscribes, clicks, books and signs is one contact, counted once', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const email = generateEmail('guest');
  const guestPage = await openDevice();

  await subscribeOnSite(guestPage, owner, email);
  await bookFromCampaign(guestPage, owner, email);
  await signInAs(page, owner.user.email);
  await sendAgreementFromContact(page, email);
  await openSigningLink(guestPage, { email });
  await getButton(guestPage, 'Start').click();
  await typeSignature(guestPage);
  await finishSigning(guestPage);

  expect((await owner.call(listContacts)).items).toMatchObject([
    { email, consent: 'opted_in' },
  ]);
  await page.goto(`${server.url}/app/analytics`);
  await expect(getButton(page, 'Clicked: 1 person')).toBeVisible();
  await expect(getButton(page, 'Booked: 1 person')).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Signed: 1 person').click();
  await getText(page, new RegExp(email)).click();
  for (const title of [
    /^Opted in: /,
    /^Clicked “Book a call” in “Spring timetable”/,
    /^Booked “Intro call”/,
    /^Signed “Lease”/,
  ]) {
    await expect(getText(page, title)).toBeVisible();
  }
});
