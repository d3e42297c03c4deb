import { createEvent } from '@worksprig/core/calendar';
import { listMembers } from '@worksprig/core/workspaces';
import { expect, test } from 'vitest';
import { createSampleCampaign } from '../campaigns/samples';
import { createSampleContact } from '../contacts/samples';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const owner = await server.createOwner({ credits: 1 });
await createSampleContact(owner);
await createSampleCampaign(owner);
await owner.call(createEvent, {
  title: 'Open day',
  start: '2027-06-14T10:00:00Z',
  end: '2027-06-14T11:00:00Z',
});

test.each([
  '/contacts',
  '/segments',
  '/campaigns',
  '/events',
  '/credits/ledger',
  '/members',
])('the records of %s have a workspaceId', async path => {
  const { body } = await owner.request('GET', path);

  expect(body.items).toMatchObject([{ workspaceId: owner.workspace.id }]);
});

test('a membership has a userId', async () => {
  const { items } = await owner.call(listMembers);

  expect(items).toMatchObject([{ userId: owner.user.id }]);
});
