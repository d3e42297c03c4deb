import {
  listContacts,
  listContactTimeline,
  listFollowUps,
} from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { createSampleContact } from '../contacts/samples';
import { createSampleMailingList } from '../mailingLists/samples';
import { startTestServer } from '../support/testServer';
import { createPublishedSite } from './samples';

const ENQUIRY = {
  form: 'enquiry',
  name: 'Nora Quinn',
  email: 'nora@example.com',
  message: 'Do you open on Sundays?',
};

const server = await startTestServer();

function postForm(url, fields) {
  return server.guest.request('POST', url, {
    body: new URLSearchParams(fields),
  });
}

async function createEnquiryForm() {
  const owner = await server.createOwner();
  const { url } = await createPublishedSite(owner);
  return {
    owner,
    siteUrl: url,
    sendEnquiry: fields =>
      postForm(`${url}/contact`, { ...ENQUIRY, ...fields }),
  };
}

test('an enquiry makes a contact with a follow-up and a timeline entry', async () => {
  const { owner, sendEnquiry } = await createEnquiryForm();

  await sendEnquiry();

  const [contact] = (await owner.call(listContacts)).items;
  expect(contact).toMatchObject({
    firstName: 'Nora',
    lastName: 'Quinn',
    consent: 'unknown',
  });
  expect((await owner.call(listFollowUps)).items).toMatchObject([
    { contactId: contact.id, note: expect.stringContaining(ENQUIRY.message) },
  ]);
  expect(
    (await owner.call(listContactTimeline, { id: contact.id })).items,
  ).toMatchObject([{ kind: 'enquiry' }]);
});

test('an enquiry is mailed to the owner', async () => {
  const { owner, sendEnquiry } = await createEnquiryForm();

  const message = await server.readNextMail(owner.user.email, sendEnquiry);

  expect(message.subject).toContain('New enquiry from Nora Quinn');
  expect(message.text).toContain(ENQUIRY.message);
});

test('an enquiry neither renames a contact nor changes its consent', async () => {
  const { owner, sendEnquiry } = await createEnquiryForm();
  const { email } = await createSampleContact(owner, {
    firstName: 'Ada',
    consent: 'unsubscribed',
  });

  await sendEnquiry({ email });

  expect((await owner.call(listContacts)).items).toMatchObject([
    { firstName: 'Ada', consent: 'unsubscribed' },
  ]);
});

test('an invalid enquiry shows its error and keeps the message', async () => {
  const { sendEnquiry } = await createEnquiryForm();

  const { status, body } = await sendEnquiry({ email: 'nora' });

  expect(status).toBe(422);
  expect(body).toContain('Enter an email address like');
  expect(body).toContain(`${ENQUIRY.message}</textarea>`);
});

test('a filled honeypot looks accepted and stores nothing', async () => {
  const { owner, sendEnquiry } = await createEnquiryForm();

  const { status } = await sendEnquiry({ website: 'spam.example' });

  expect(status).toBe(303);
  expect((await owner.call(listContacts)).items).toEqual([]);
});

test('a page without a form takes no enquiry', async () => {
  const { siteUrl } = await createEnquiryForm();

  expect((await postForm(`${siteUrl}/about`, ENQUIRY)).status).toBe(404);
});

test('the 21st form from one address within half an hour is refused', async () => {
  const { sendEnquiry } = await createEnquiryForm();
  await Promise.all(
    Array.from({ length: 20 }, () => sendEnquiry({ message: '' })),
  );

  expect((await sendEnquiry()).status).toBe(429);
});

test('a mailing-list block starts a double opt-in', async () => {
  const owner = await server.createOwner();
  const list = await createSampleMailingList(owner);
  const { url } = await createPublishedSite(owner, {
    pages: [
      { path: '/', blocks: [{ type: 'mailingList', mailingListId: list.id }] },
    ],
  });
  const email = 'subscriber@example.com';

  const message = await server.readNextMail(email, () =>
    postForm(url, { form: `list-${list.id}`, email }),
  );

  expect(message.text).toContain('/join/confirm/');
});
