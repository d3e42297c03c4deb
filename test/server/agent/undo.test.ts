import { undoAgentStep } from '@worksprig/core/agent';
import {
  getCampaign,
  sendCampaign,
  updateCampaign,
} from '@worksprig/core/campaigns';
import {
  getContact,
  getSegment,
  tagContacts,
  updateContact,
} from '@worksprig/core/contacts';
import { getSitePage, publishSite } from '@worksprig/core/sites';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSampleCampaign } from '../campaigns/samples';
import {
  createSampleContact,
  createSampleFollowUp,
  OPTED_IN,
} from '../contacts/samples';
import { createSampleSite } from '../sites/samples';
import {
  buildTagReply,
  buildToolReply,
  countTagged,
  createContactIds,
  startAgentServer,
} from './support';

const { createOwner, startRun, runApprovedWrite } = await startAgentServer();

const DRAFT_REPLY = buildToolReply('campaigns_create', {
  subject: 'Thank you',
  sendsToEveryone: true,
  bodyBlocks: [{ type: 'text', text: 'Hello' }],
});

async function undoStep(client, { id }) {
  return (await client.call(undoAgentStep, { id })).undoReport;
}

test('undoing any tagging restores each contact’s tags', async () => {
  const owner = await createOwner();
  const tagList = fc.subarray(['a', 'b', 'c']);
  const tagging = fc
    .record({ add: tagList, remove: tagList })
    .filter(({ add, remove }) => add.length + remove.length > 0);

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(tagList, tagList),
      tagging,
      async (initialTags, change) => {
        const contacts = await Promise.all(
          initialTags.map(tags => createSampleContact(owner, { tags })),
        );
        const select = { ids: contacts.map(({ id }) => id) };

        await undoStep(
          owner,
          await runApprovedWrite(
            owner,
            buildToolReply('contacts_tag', { select, ...change }),
          ),
        );

        for (const { id, tags } of contacts) {
          expect((await owner.call(getContact, { id })).tags.sort()).toEqual(
            tags,
          );
        }
      },
    ),
    { seed: 11, numRuns: 10 },
  );
});

test('undoing a tagging keeps tags added since, and names a contact whose tag someone replaced', async () => {
  const owner = await createOwner();
  const ada = await createSampleContact(owner, { firstName: 'Ada' });
  const ben = await createSampleContact(owner, { firstName: 'Ben' });
  const step = await runApprovedWrite(owner, buildTagReply([ada.id, ben.id]));
  await owner.call(updateContact, { id: ada.id, tags: ['lead', 'vip'] });
  await owner.call(updateContact, { id: ben.id, tags: ['customer'] });

  expect(await undoStep(owner, step)).toMatchObject({
    revertedCount: 1,
    skipped: [{ name: 'Ben' }],
  });
  expect((await owner.call(getContact, { id: ada.id })).tags).toEqual(['vip']);
});

test('undoing an update restores only the fields that nobody has changed since', async () => {
  const owner = await createOwner();
  const { id } = await createSampleContact(owner, {
    firstName: 'Ada',
    lastName: 'Byron',
    customFields: { City: 'Bath' },
  });
  const changes = {
    firstName: 'Adah',
    lastName: 'King',
    phone: '0100',
    customFields: { City: 'Leeds', Level: '2' },
  };
  const step = await runApprovedWrite(
    owner,
    buildToolReply('contacts_update', { id, ...changes }),
  );
  await owner.call(updateContact, { id, lastName: 'Lovelace' });

  const report = await undoStep(owner, step);

  const contact = await owner.call(getContact, { id });
  expect(report.skipped).toMatchObject([{ type: 'contact', id }]);
  expect(contact).toMatchObject({
    firstName: 'Ada',
    lastName: 'Lovelace',
    phone: null,
  });
  expect(contact.customFields).toEqual({ City: 'Bath' });
});

test('undoing twice does not remove a tag that was added again in between', async () => {
  const owner = await createOwner();
  const ids = await createContactIds(owner, 1);
  const step = await runApprovedWrite(owner, buildTagReply(ids));
  await undoStep(owner, step);
  await owner.call(tagContacts, { select: { ids }, add: ['lead'] });

  await undoStep(owner, step);

  expect(await countTagged(owner, 'lead')).toBe(1);
});

test('undoing a draft deletes it', async () => {
  const owner = await createOwner();
  const step = await runApprovedWrite(owner, DRAFT_REPLY);

  await undoStep(owner, step);

  expect((await owner.send(getCampaign, { id: step.result.id })).status).toBe(
    404,
  );
});

test.each([updateCampaign, sendCampaign])(
  'a draft is kept and named after $name',
  async operation => {
    const owner = await createOwner();
    await createSampleContact(owner, OPTED_IN);
    const step = await runApprovedWrite(owner, DRAFT_REPLY);
    const { id } = step.result;
    await owner.call(operation, { id, previewText: 'Edited' });

    expect(await undoStep(owner, step)).toMatchObject({
      revertedCount: 0,
      skipped: [{ id, name: 'Thank you' }],
    });
    expect((await owner.send(getCampaign, { id })).status).toBe(200);
  },
);

test('a created segment is kept while a campaign uses it', async () => {
  const owner = await createOwner();
  const step = await runApprovedWrite(
    owner,
    buildToolReply('segments_create', { name: 'Guests' }),
  );
  await createSampleCampaign(owner, { segmentId: step.result.id });

  await undoStep(owner, step);

  expect((await owner.send(getSegment, { id: step.result.id })).status).toBe(
    200,
  );
});

test('a created contact is kept once it has a follow-up', async () => {
  const owner = await createOwner();
  const step = await runApprovedWrite(
    owner,
    buildToolReply('contacts_create', { email: 'ada@example.com' }),
  );
  await createSampleFollowUp(owner, { contactId: step.result.id });

  expect((await undoStep(owner, step)).skipped).toMatchObject([
    { name: 'ada@example.com' },
  ]);
});

test.each([
  ['removed from the draft', false],
  ['kept once it is live', true],
])('an added page is %s', async (_description, isPublished) => {
  const owner = await createOwner();
  const { id } = await createSampleSite(owner);
  const page = { id, path: '/prices' };
  const step = await runApprovedWrite(
    owner,
    buildToolReply('sites_save_page', {
      ...page,
      blocks: [{ type: 'hero', heading: 'Prices' }],
    }),
  );
  if (isPublished) {
    await owner.call(publishSite, { id });
  }

  await undoStep(owner, step);

  expect((await owner.send(getSitePage, page)).status).toBe(
    isPublished ? 200 : 404,
  );
});

test('a step that has not run cannot be undone', async () => {
  const owner = await createOwner();
  const run = await startRun(owner, DRAFT_REPLY);

  expect(
    (await owner.send(undoAgentStep, { id: run.steps[0].id })).status,
  ).toBe(409);
});
