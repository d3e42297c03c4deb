import { getCampaign, sendCampaign } from '@worksprig/core/campaigns';
import { getContact } from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { createSampleContact } from '../contacts/samples';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { arrangeDelivery, arrangeDraft } from './support/campaignHelpers';

const server = await startTestServer();

test.for([1, 100])(
  'acceptance check 2: %i opted in and one unknown cost 1 credit',
  async optedInCount => {
    const { owner, id, listCreditChanges } = await arrangeDraft(
      server,
      optedInCount,
    );
    const unknownContact = await createSampleContact(owner);

    await owner.call(sendCampaign, { id });

    expect(await server.readMail(unknownContact.email)).toEqual([]);
    expect(await owner.call(getCampaign, { id })).toMatchObject({
      status: 'sent',
      recipientCount: optedInCount,
      stats: { sent: optedInCount, delivered: optedInCount },
    });
    expect(await listCreditChanges()).toEqual([-1]);
  },
);

test('acceptance check 3: an unsubscribe shows on the contact and in the stats', async () => {
  const { owner, contact, message, readStats } = await arrangeDelivery(server);

  await server.guest.request('POST', extractLink(message, '/unsubscribe/'));

  const { consent } = await owner.call(getContact, { id: contact.id });
  expect(consent).toBe('unsubscribed');
  expect(await readStats()).toMatchObject({ unsubscribed: 1 });
});

test('HEAD and GET on the unsubscribe link leave the contact opted in', async () => {
  const { owner, contact, message, readStats } = await arrangeDelivery(server);

  for (const method of ['HEAD', 'GET']) {
    await server.guest.request(method, extractLink(message, '/unsubscribe/'));
  }

  const { consent } = await owner.call(getContact, { id: contact.id });
  expect(consent).toBe('opted_in');
  expect(await readStats()).toMatchObject({ unsubscribed: 0 });
});

test('an urlencoded and a multipart one-click POST count one unsubscribe', async () => {
  const { message, readStats } = await arrangeDelivery(server);
  const { url } = message.headers.get('list').unsubscribe;

  for (const body of [new URLSearchParams(), new FormData()]) {
    body.set('List-Unsubscribe', 'One-Click');
    const response = await server.guest.request('POST', url, { body });
    expect(response.status).toBe(200);
  }

  expect(await readStats()).toMatchObject({ unsubscribed: 1 });
});
