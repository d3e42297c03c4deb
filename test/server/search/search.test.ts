import { SEARCH_TYPES, searchWorkspace } from '@worksprig/core/search';
import { expect, test } from 'vitest';
import {
  createDraft,
  createSentAgreement,
} from '../agreements/support/agreements';
import { createSampleEvent } from '../calendar/samples';
import { createSampleCampaign } from '../campaigns/samples';
import { createSampleContact } from '../contacts/samples';
import { createSampleDesign } from '../designs/samples';
import { createSamplePressKit } from '../pressKits/samples';
import { createSampleSite } from '../sites/samples';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const owner = await server.createOwner();
const title = 'Café Łódź';
const records = {
  contact: await createSampleContact(owner, {
    firstName: 'Café',
    lastName: 'Łódź',
  }),
  campaign: await createSampleCampaign(owner, { subject: title }),
  event: await createSampleEvent(owner, { title, repeat: 'weekly' }),
  design: await createSampleDesign(owner, { title }),
  site: await createSampleSite(owner, { name: title }),
  agreement: await createDraft(owner, { title }),
  pressKit: await createSamplePressKit(owner, { title }),
};

async function listResults(client, input) {
  return (await client.call(searchWorkspace, input)).items;
}

test.each(['Café Łódź', 'LODZ cafe', 'ódz af'])(
  '“%s” finds one record of every type',
  async q => {
    expect(await listResults(owner, { q })).toMatchObject(
      SEARCH_TYPES.map(type => ({ type, title, id: records[type].id })),
    );
  },
);

test.each(['cafe warsaw', '%', 'l_dz'])('“%s” finds nothing', async q => {
  expect(await listResults(owner, { q })).toEqual([]);
});

test('another workspace finds nothing', async () => {
  expect(await listResults(await server.createOwner(), { q: title })).toEqual(
    [],
  );
});

test('a member finds only the agreements that they are a party to', async () => {
  const sender = await server.createOwner();
  const member = await server.createMember(sender);
  await createSentAgreement(sender);
  const { id } = await createSentAgreement(sender, { signers: [member.user] });

  expect(await listResults(member, { q: 'lease' })).toMatchObject([{ id }]);
});

test('type limits the search to one kind of record', async () => {
  expect(await listResults(owner, { q: title, type: 'site' })).toMatchObject([
    { id: records.site.id },
  ]);
});

test('a type with more than limit matches is marked as truncated', async () => {
  await createSampleCampaign(owner, { subject: 'Retreat 1' });
  await createSampleCampaign(owner, { subject: 'Retreat 2' });
  await createSampleDesign(owner, { title: 'Retreat poster' });

  expect(
    await owner.call(searchWorkspace, { q: 'retreat', limit: 1 }),
  ).toMatchObject({
    items: [{ title: 'Retreat 2' }, { title: 'Retreat poster' }],
    truncatedTypes: ['campaign'],
  });
});

test.each(['', '%20', '%00'])('q=%s is refused by field', async q => {
  const { status, body } = await owner.request('GET', `/search?q=${q}`);

  expect(status).toBe(422);
  expect(Object.keys(body.errors)).toEqual(['q']);
});
