import {
  createContact,
  deleteContact,
  getContact,
  listContactTimeline,
  updateContact,
} from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { buildUnsubscribeUrl } from '../../../server/src/platform/mail/unsubscribeLink';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { createSampleContact, OPTED_IN } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

function requestUnsubscribeLink(method, { email }) {
  return server.guest.request(
    method,
    buildUnsubscribeUrl(server.context.settings, {
      email,
      workspaceId: owner.workspace.id,
    }),
  );
}

async function createUnsubscribedContact() {
  const contact = await createSampleContact(owner, OPTED_IN);
  await requestUnsubscribeLink('POST', contact);
  return contact;
}

test('an opt-in needs a source', async () => {
  const response = await owner.send(createContact, {
    email: generateEmail(),
    consent: 'opted_in',
  });

  expect(Object.keys(response.body.errors)).toEqual(['consentSource']);
});

test('opening the unsubscribe link changes nothing', async () => {
  const contact = await createSampleContact(owner, OPTED_IN);

  await requestUnsubscribeLink('GET', contact);

  expect((await owner.call(getContact, { id: contact.id })).consent).toBe(
    'opted_in',
  );
});

test('the timeline holds each consent change, newest first', async () => {
  const { id } = await createUnsubscribedContact();

  const { items } = await owner.call(listContactTimeline, { id });

  expect(items.map(entry => entry.kind)).toEqual(['unsubscribed', 'opted_in']);
});

test('an edit applies its other fields but cannot lift an unsubscribe', async () => {
  const { id } = await createUnsubscribedContact();

  const contact = await owner.call(updateContact, {
    id,
    lastName: 'Pike',
    ...OPTED_IN,
  });

  expect(contact).toMatchObject({ lastName: 'Pike', consent: 'unsubscribed' });
});

test('an address that is deleted and added again keeps its unsubscribe', async () => {
  const { id, email } = await createUnsubscribedContact();
  await owner.call(deleteContact, { id });

  const contact = await createSampleContact(owner, { email, ...OPTED_IN });

  expect(contact.consent).toBe('unsubscribed');
});

test('changing the address resets consent', async () => {
  const { id } = await createSampleContact(owner, OPTED_IN);

  const contact = await owner.call(updateContact, {
    id,
    email: generateEmail(),
  });

  expect(contact.consent).toBe('unknown');
});

test('an unsubscribe applies to one workspace only', async () => {
  const { email } = await createUnsubscribedContact();

  const contact = await createSampleContact(await server.createOwner(), {
    email,
    ...OPTED_IN,
  });

  expect(contact.consent).toBe('opted_in');
});

test.each(['opted_in', 'unsubscribed'])(
  'a new address does not take the consent %s from a record that is sent back whole',
  async consent => {
    const contact = await createSampleContact(owner, { ...OPTED_IN, consent });

    const updatedContact = await owner.call(updateContact, {
      ...contact,
      email: generateEmail(),
    });

    expect(updatedContact.consent).toBe('unknown');
  },
);

test('a new contact keeps the time of its opt-in', async () => {
  const consentAt = '2024-03-05T10:00:00.000Z';

  const contact = await createSampleContact(owner, { ...OPTED_IN, consentAt });

  expect(contact.consentAt).toBe(consentAt);
});

test('an opt-in time in the future is refused', async () => {
  const response = await owner.send(createContact, {
    ...OPTED_IN,
    email: generateEmail(),
    consentAt: '2199-01-01T00:00:00Z',
  });

  expect(Object.keys(response.body.errors)).toEqual(['consentAt']);
});
