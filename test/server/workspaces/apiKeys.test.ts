import { createContact, listContacts } from '@worksprig/core/contacts';
import { getCredits } from '@worksprig/core/credits';
import {
  API_KEY_REQUESTS_PER_MINUTE,
  createWorkspace,
  listApiKeys,
  listMembers,
  revokeApiKey,
} from '@worksprig/core/workspaces';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createKeyClient } from './samples';

const server = await startTestServer();

async function createOwnerWithKey() {
  const owner = await server.createOwner();
  return { owner, key: await createKeyClient(owner, server) };
}

test('acceptance check 11: a revoked key gets 401', async () => {
  const { owner, key } = await createOwnerWithKey();
  await key.call(getCredits);

  await owner.call(revokeApiKey, { id: key.apiKey.id });

  expect((await key.send(getCredits)).status).toBe(401);
});

test('a key writes to its own workspace without a header', async () => {
  const { owner, key } = await createOwnerWithKey();
  await owner.call(createWorkspace, { name: 'Second', timeZone: 'UTC' });

  await key.call(createContact, { email: 'ada@example.com' });

  expect((await owner.call(listContacts)).items).toMatchObject([
    { email: 'ada@example.com' },
  ]);
});

test('a key cannot name another workspace of its creator', async () => {
  const { owner, key } = await createOwnerWithKey();
  const { id } = await owner.call(createWorkspace, {
    name: 'Second',
    timeZone: 'UTC',
  });

  expect(
    (await key.send(getCredits, {}, { headers: { 'X-Workspace-Id': id } }))
      .status,
  ).toBe(404);
});

test('the database does not hold the secret', async () => {
  const { key } = await createOwnerWithKey();

  const [row] = await server.query('select * from api_keys where id = $1', [
    key.apiKey.id,
  ]);

  expect(JSON.stringify(row)).not.toContain(
    key.apiKey.secret.slice(key.apiKey.prefix.length),
  );
});

test('the list holds neither the secret nor its hash', async () => {
  const { owner } = await createOwnerWithKey();

  const [listedKey] = (await owner.send(listApiKeys)).body.items;

  expect(listedKey).not.toHaveProperty('secret');
  expect(listedKey).not.toHaveProperty('hash');
});

test('a request records when the key was last used', async () => {
  await server.setTime('2030-03-01T09:00:00Z');
  const { owner, key } = await createOwnerWithKey();
  await key.call(getCredits);
  await server.setTime('2030-03-01T09:05:00Z');

  await key.call(getCredits);

  expect((await owner.call(listApiKeys)).items[0].lastUsedAt).toBe(
    '2030-03-01T09:05:00.000Z',
  );
});

test('a key past its rate limit gets 429 with Retry-After', async () => {
  const { key } = await createOwnerWithKey();
  await key.call(getCredits);
  await server.query(
    `update rate_limits set points = $1 where key like 'api-key:%'`,
    [API_KEY_REQUESTS_PER_MINUTE],
  );

  const response = await key.send(getCredits);

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('a member lists only their own keys', async () => {
  const { owner } = await createOwnerWithKey();
  const member = await server.createMember(owner);
  const { apiKey } = await createKeyClient(member, server);

  expect((await member.call(listApiKeys)).items).toMatchObject([
    { id: apiKey.id },
  ]);
});

test('a member cannot revoke the owner’s key', async () => {
  const { owner, key } = await createOwnerWithKey();
  const member = await server.createMember(owner);

  expect((await member.send(revokeApiKey, { id: key.apiKey.id })).status).toBe(
    404,
  );
});

test('the owner can revoke a member’s key', async () => {
  const owner = await server.createOwner();
  const key = await createKeyClient(await server.createMember(owner), server);

  await owner.call(revokeApiKey, { id: key.apiKey.id });

  expect((await key.send(getCredits)).status).toBe(401);
});

test('a key cannot list the members', async () => {
  const { key } = await createOwnerWithKey();

  expect((await key.send(listMembers)).status).toBe(403);
});
