import { createContact, listContacts } from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('invalid input', async () => {
  const owner = await server.createOwner();

  test('gets a problem with a message for each field', async () => {
    const response = await owner.send(createContact, {
      email: 'not-an-address',
      firstName: 7,
    });

    expect(response.headers.get('Content-Type')).toContain(
      'application/problem+json',
    );
    expect(response.body).toMatchObject({
      status: 422,
      errors: {
        email: 'Enter an email address like name@example.com.',
        firstName: 'Enter text.',
      },
    });
  });

  test.each(['a\u0000b', 'a\ud800b'])(
    'with the unstorable text %j names the field',
    async firstName => {
      const response = await owner.send(createContact, {
        email: 'ada@example.com',
        firstName,
      });

      expect(Object.keys(response.body.errors)).toEqual(['firstName']);
    },
  );

  test('with malformed JSON is a 400', async () => {
    const response = await owner.request('POST', '/contacts', {
      body: '{"email":',
    });

    expect(response.status).toBe(400);
  });

  test('over 2 MB is a 413', async () => {
    const response = await owner.send(createContact, {
      email: 'ada@example.com',
      notes: 'x'.repeat(2_200_000),
    });

    expect(response.status).toBe(413);
  });

  test('with a malformed cursor names the field', async () => {
    const response = await owner.send(listContacts, { cursor: 'malformed' });

    expect(Object.keys(response.body.errors)).toEqual(['cursor']);
  });

  test('with a malformed id in the path is a 404', async () => {
    const response = await owner.request('GET', '/contacts/not-an-id');

    expect(response.status).toBe(404);
  });
});

describe('an idempotency key', () => {
  const options = { headers: { 'Idempotency-Key': 'key-1' } };

  test('reused with other input is a 422', async () => {
    const owner = await server.createOwner();
    await owner.call(createContact, { email: 'ada@example.com' }, options);

    const response = await owner.send(
      createContact,
      { email: 'ben@example.com' },
      options,
    );

    expect(response.body.code).toBe('idempotency_key_reused');
  });

  test('sent concurrently gets the first answer or a 429', async () => {
    const owner = await server.createOwner();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        owner.send(createContact, { email: 'ada@example.com' }, options),
      ),
    );

    expect(
      responses.filter(({ status }) => status !== 200 && status !== 429),
    ).toEqual([]);
    expect((await owner.call(listContacts)).items).toHaveLength(1);
  });

  test('is scoped to its caller', async () => {
    const owner = await server.createOwner();
    const member = await server.createMember(owner);
    await owner.call(createContact, { email: 'ada@example.com' }, options);

    const contact = await member.call(
      createContact,
      { email: 'ben@example.com' },
      options,
    );

    expect(contact.email).toBe('ben@example.com');
  });
});
