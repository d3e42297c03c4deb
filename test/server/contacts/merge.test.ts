import {
  getContact,
  getFollowUp,
  listConsentHistory,
  mergeContacts,
} from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createSampleContact, createSampleFollowUp, OPTED_IN } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

async function createPair(keptFields, duplicateFields) {
  const duplicate = await createSampleContact(owner, duplicateFields);
  const kept = await createSampleContact(owner, keptFields);
  return { kept, duplicate, input: { id: kept.id, duplicateId: duplicate.id } };
}

test('a merge fills blanks, joins tags and keeps conflicting values in the notes', async () => {
  const { kept, duplicate, input } = await createPair(
    {
      firstName: 'Ada',
      phone: '0100',
      tags: ['vip'],
      notes: 'First',
      customFields: { City: 'Bath' },
    },
    {
      firstName: 'Ada',
      lastName: 'Byron',
      phone: '0200',
      tags: ['fair', 'vip'],
      notes: 'Second',
      customFields: { City: 'Leeds', Size: 'M' },
    },
  );

  expect(await owner.call(mergeContacts, input)).toMatchObject({
    email: kept.email,
    lastName: 'Byron',
    phone: '0100',
    tags: ['vip', 'fair'],
    customFields: { City: 'Bath', Size: 'M' },
    notes: `First\n\nSecond\n\nMerged with ${duplicate.email}, 0200, City: Leeds`,
    createdAt: duplicate.createdAt,
  });
});

test('a merge deletes the duplicate', async () => {
  const { duplicate, input } = await createPair();

  await owner.call(mergeContacts, input);

  expect((await owner.send(getContact, { id: duplicate.id })).status).toBe(404);
});

test('a merge moves the follow-ups of the duplicate', async () => {
  const { kept, duplicate, input } = await createPair();
  const { id } = await createSampleFollowUp(owner, { contactId: duplicate.id });

  await owner.call(mergeContacts, input);

  expect((await owner.call(getFollowUp, { id })).contactId).toBe(kept.id);
});

test('the opt-in of the duplicate does not pass to the kept address', async () => {
  const { input } = await createPair({}, OPTED_IN);

  expect((await owner.call(mergeContacts, input)).consent).toBe('unknown');
});

test('the consent history of the duplicate is kept under its own address', async () => {
  const { kept, duplicate, input } = await createPair({}, OPTED_IN);

  await owner.call(mergeContacts, input);

  expect(
    (await owner.call(listConsentHistory, { id: kept.id })).items,
  ).toMatchObject([
    {
      consent: 'opted_in',
      source: OPTED_IN.consentSource,
      mergedEmail: duplicate.email,
    },
  ]);
});

test('a contact cannot be merged with itself', async () => {
  const { id } = await createSampleContact(owner);

  expect(
    (await owner.send(mergeContacts, { id, duplicateId: id.toUpperCase() }))
      .status,
  ).toBe(422);
});

test('a merge whose notes would exceed their limit is refused and keeps the duplicate', async () => {
  const { duplicate, input } = await createPair(
    { notes: 'a'.repeat(3000) },
    { notes: 'b'.repeat(3000) },
  );

  expect((await owner.send(mergeContacts, input)).status).toBe(422);
  expect(await owner.call(getContact, { id: duplicate.id })).toEqual(duplicate);
});
