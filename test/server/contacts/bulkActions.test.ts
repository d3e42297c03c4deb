import {
  deleteSelectedContacts,
  getContact,
  listContacts,
  listContactTags,
  tagContacts,
} from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createSampleContact } from './samples';

const server = await startTestServer();

async function createWorkspaceWithContacts() {
  const owner = await server.createOwner();
  const lead = await createSampleContact(owner, { tags: ['lead', 'fair'] });
  const customer = await createSampleContact(owner, {
    tags: ['customer', 'fair'],
  });
  return { owner, lead, customer };
}

test('tagging adds and removes, and keeps the order of the other tags', async () => {
  const { owner, lead } = await createWorkspaceWithContacts();

  await owner.call(tagContacts, {
    select: { tag: 'lead' },
    add: ['customer', 'fair'],
    remove: ['lead'],
  });

  expect((await owner.call(getContact, { id: lead.id })).tags).toEqual([
    'fair',
    'customer',
  ]);
});

test('tagging counts only the contacts that changed', async () => {
  const { owner } = await createWorkspaceWithContacts();

  expect(
    await owner.call(tagContacts, { select: { all: true }, add: ['lead'] }),
  ).toEqual({ changed: 1 });
});

test('the tag list starts with the most used tag', async () => {
  const { owner } = await createWorkspaceWithContacts();

  expect((await owner.call(listContactTags)).items).toEqual([
    { tag: 'fair', count: 2 },
    { tag: 'customer', count: 1 },
    { tag: 'lead', count: 1 },
  ]);
});

test('a bulk delete removes only the selected contacts', async () => {
  const { owner, customer } = await createWorkspaceWithContacts();

  await owner.call(deleteSelectedContacts, {
    select: { all: true, tag: 'lead' },
  });

  expect((await owner.call(listContacts)).items).toEqual([customer]);
});

test('a bulk delete ignores ids from another workspace', async () => {
  const { lead } = await createWorkspaceWithContacts();
  const outsider = await server.createOwner();

  expect(
    await outsider.call(deleteSelectedContacts, { select: { ids: [lead.id] } }),
  ).toEqual({ deleted: 0 });
});

test.for([{}, { ids: [] }, { q: ' ' }, { q: '\u0301' }, { tags: 'lead' }])(
  'the selection %j is refused instead of selecting everyone',
  async select => {
    const owner = await server.createOwner();

    expect((await owner.send(deleteSelectedContacts, { select })).status).toBe(
      422,
    );
  },
);
