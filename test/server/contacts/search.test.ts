import {
  countContacts,
  createContactMatcher,
  listContacts,
  updateContact,
} from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createSampleContact, OPTED_IN } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();
const contacts = [];
for (const fields of [
  {
    email: 'a@example.com',
    firstName: 'Inês',
    lastName: 'Costa',
    tags: ['vip'],
    ...OPTED_IN,
  },
  { email: 'b@example.com', firstName: 'Ines', phone: '+44 7700 900123' },
  { email: 'c@example.com', firstName: 'Łucja', tags: ['vip'] },
  { email: 'd_x@harbour.example', firstName: 'Søren' },
  { email: 'e@example.com', firstName: 'Weiß' },
]) {
  contacts.push(await createSampleContact(owner, fields));
}

const listFirstNames = items => items.map(contact => contact.firstName).sort();

describe.each([
  [{ q: 'ines' }, ['Ines', 'Inês']],
  [{ q: 'INÊS' }, ['Ines', 'Inês']],
  [{ q: 'lucja' }, ['Łucja']],
  [{ q: 'soren' }, ['Søren']],
  [{ q: 'weiss' }, ['Weiß']],
  [{ q: 'osta ines' }, ['Inês']],
  [{ q: '@harbour' }, ['Søren']],
  [{ q: '7700900' }, ['Ines']],
  [{ q: '_' }, ['Søren']],
  [{ q: '%' }, []],
  [{ tag: 'vip' }, ['Inês', 'Łucja']],
  [{ tag: 'vip', consent: 'unknown' }, ['Łucja']],
])('the filter %j', (filter, expectedNames) => {
  test('finds its contacts on the server', async () => {
    const { items } = await owner.call(listContacts, filter);

    expect(listFirstNames(items)).toEqual(expectedNames);
  });

  test('finds the same contacts offline', () => {
    expect(
      listFirstNames(contacts.filter(createContactMatcher(filter))),
    ).toEqual(expectedNames);
  });
});

test('the count follows the filter', async () => {
  expect(await owner.call(countContacts, { tag: 'vip' })).toEqual({
    total: 2,
    optedIn: 1,
  });
});

test('a renamed contact is found only by its new name', async () => {
  const client = await server.createOwner();
  const { id } = await createSampleContact(client, { lastName: 'Byron' });

  await client.call(updateContact, { id, lastName: 'Lovelace' });

  expect((await client.call(countContacts, { q: 'lovelace' })).total).toBe(1);
  expect((await client.call(countContacts, { q: 'byron' })).total).toBe(0);
});

test('a malformed cursor is a 422', async () => {
  expect(
    (await owner.send(listContacts, { cursor: 'not-a-cursor' })).status,
  ).toBe(422);
});

test.for([undefined, 'contact'])(
  'paging with q %s returns each contact once when creation times tie and contacts are added',
  async q => {
    const client = await server.createOwner();
    await server.advanceTime(0);
    const expectedIds = [];
    for (let index = 0; index < 7; index++) {
      expectedIds.unshift((await createSampleContact(client)).id);
    }

    const listedIds = [];
    let cursor;
    do {
      const page = await client.call(listContacts, { q, limit: 3, cursor });
      listedIds.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
      await createSampleContact(client);
    } while (cursor);

    expect(listedIds).toEqual(expectedIds);
  },
);
