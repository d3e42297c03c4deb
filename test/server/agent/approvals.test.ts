import {
  approveAgentStep,
  editAgentStep,
  getAgentRun,
  listAgentRuns,
  listAgentStepContacts,
  listPendingApprovals,
  rejectAgentStep,
} from '@worksprig/core/agent';
import { updateAgreement } from '@worksprig/core/agreements';
import { getCampaign, updateCampaign } from '@worksprig/core/campaigns';
import {
  deleteContact,
  getContact,
  listFollowUps,
  listSegments,
} from '@worksprig/core/contacts';
import { listNotifications } from '@worksprig/core/notifications';
import { saveSitePage } from '@worksprig/core/sites';
import { removeMember } from '@worksprig/core/workspaces';
import { describe, expect, test } from 'vitest';
import { createDevServices } from '../../../dev/server/devServices';
import { getBalance, spendCredits } from '../../../server/src/modules/credits';
import { runOperation } from '../../../server/src/platform/http/execute';
import { openContext } from '../../../server/src/server';
import { createSampleCampaign } from '../campaigns/samples';
import { createSampleContact, OPTED_IN } from '../contacts/samples';
import { createPublishedSite } from '../sites/samples';
import { operationSamples } from '../support/samples';
import {
  buildTagReply,
  buildToolReply,
  countTagged,
  createContactIds,
  startAgentServer,
} from './support';

const { model, server, createOwner, settleRun, startRun, approveLastStep } =
  await startAgentServer();

async function proposeTagging(...laterReplies) {
  const owner = await createOwner();
  const ids = await createContactIds(owner, 5);
  const run = await startRun(owner, buildTagReply(ids), ...laterReplies);
  return { owner, ids, run, stepId: run.steps[0].id };
}

async function proposeSend() {
  const owner = await createOwner();
  await createContactIds(owner, 2, OPTED_IN);
  await createSampleContact(owner);
  const campaign = await createSampleCampaign(owner);
  const run = await startRun(
    owner,
    buildToolReply('campaigns_send', { id: campaign.id }),
  );
  return { owner, run, campaignId: campaign.id, stepId: run.steps[0].id };
}

test('acceptance check 4: rejecting the write step changes no tags, and the run shows rejected', async () => {
  const { owner, run, stepId } = await proposeTagging();

  await owner.call(rejectAgentStep, { id: stepId });

  expect(await settleRun(owner, run.id)).toMatchObject({
    status: 'rejected',
    steps: [{ status: 'rejected' }],
  });
  expect(await countTagged(owner, 'lead')).toBe(0);
  expect(model.requests).toHaveLength(1);
});

test('a rejected step cannot be approved', async () => {
  const { owner, stepId } = await proposeTagging();
  await owner.call(rejectAgentStep, { id: stepId });

  expect((await owner.send(approveAgentStep, { id: stepId })).status).toBe(409);
  expect(await countTagged(owner, 'lead')).toBe(0);
});

test('a card names its action, its targets and its cost', async () => {
  const { owner, ids, run, stepId } = await proposeTagging();

  const { items } = await owner.call(listAgentStepContacts, { id: stepId });

  expect(run.steps[0].preview).toMatchObject({
    title: 'Add “lead” to 5 contacts',
    cost: 0,
    canUndo: true,
  });
  expect(items.map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('each step runs once: approved from two devices at once, then twice after a restart', async () => {
  const owner = await createOwner();
  const contact = await createSampleContact(owner);
  const run = await startRun(
    owner,
    buildToolReply('follow_ups_create', {
      contactId: contact.id,
      dueAt: '2099-01-01',
    }),
    buildToolReply('segments_create', { name: 'Leads' }),
  );

  await Promise.all(
    [1, 2].map(() => owner.call(approveAgentStep, { id: run.steps[0].id })),
  );
  const { steps } = await settleRun(owner, run.id);
  const { settings } = server.context;
  const restarted = await openContext(settings, createDevServices(settings));
  const restartedContext = { ...owner.context, ...restarted.context };
  await runOperation(restartedContext, approveAgentStep, { id: steps[1].id });
  await runOperation(restartedContext, approveAgentStep, { id: steps[1].id });
  await restarted.stop();

  expect((await settleRun(owner, run.id)).status).toBe('done');
  expect((await owner.call(listFollowUps)).items).toHaveLength(1);
  expect((await owner.call(listSegments)).items).toHaveLength(1);
});

test('a contact who matches only after the card was made is untouched', async () => {
  const owner = await createOwner();
  await createContactIds(owner, 2, { tags: ['fair'] });
  const run = await startRun(
    owner,
    buildToolReply('contacts_tag', { select: { tag: 'fair' }, add: ['lead'] }),
  );
  await createSampleContact(owner, { tags: ['fair'] });

  await approveLastStep(owner, run);

  expect(await countTagged(owner, 'lead')).toBe(2);
});

test('a card whose record was deleted ends as an error that the model reads', async () => {
  const owner = await createOwner();
  const { id } = await createSampleContact(owner);
  const run = await startRun(
    owner,
    buildToolReply('contacts_update', { id, firstName: 'Ada' }),
  );
  await owner.call(deleteContact, { id });

  expect((await approveLastStep(owner, run)).steps[0].status).toBe('error');
  expect(model.requests.at(-1).messages.at(-1).content).toContain(
    'has been deleted',
  );
});

test('setting opted_in is refused without a card', async () => {
  const owner = await createOwner();
  const { id } = await createSampleContact(owner);

  const run = await startRun(
    owner,
    buildToolReply('contacts_update', { id, ...OPTED_IN }),
  );

  expect(run.steps).toMatchObject([{ status: 'error', preview: null }]);
  expect((await owner.call(getContact, { id })).consent).toBe('unknown');
});

describe('editing', () => {
  async function editTagging() {
    const proposal = await proposeTagging();
    const args = {
      select: { ids: proposal.ids.slice(0, 3) },
      add: ['customer'],
    };
    await proposal.owner.call(editAgentStep, { id: proposal.stepId, args });
    return proposal;
  }

  test('turns lead for five into customer for three, and lead is not proposed again', async () => {
    const { owner, ids, run, stepId } = await editTagging();
    model.enqueueReplies(buildTagReply(ids), buildTagReply(ids.slice(3)));

    await owner.call(approveAgentStep, { id: stepId, revision: 2 });

    expect(await settleRun(owner, run.id)).toMatchObject({
      status: 'done',
      steps: [{ isEdited: true }],
    });
    expect([
      await countTagged(owner, 'customer'),
      await countTagged(owner, 'lead'),
    ]).toEqual([3, 0]);
    expect(model.requests[1].messages.at(-1).content).toContain(
      'The user edited',
    );
  });

  test('makes approving the old revision a 409', async () => {
    const { owner, stepId } = await editTagging();

    const response = await owner.send(approveAgentStep, { id: stepId });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'stale_revision' },
    });
    expect(await countTagged(owner, 'customer')).toBe(0);
  });

  test('reports invalid arguments by field and keeps the card', async () => {
    const { owner, ids, run, stepId } = await proposeTagging();

    const response = await owner.send(editAgentStep, {
      id: stepId,
      args: { select: { ids }, add: [] },
    });

    expect(response).toMatchObject({
      status: 422,
      body: { errors: { add: expect.any(String) } },
    });
    expect(await settleRun(owner, run.id)).toEqual(run);
  });
});

describe('a send', () => {
  test('shows the mail, its mailable audience and its cost', async () => {
    const { run } = await proposeSend();

    expect(run.steps[0]).toMatchObject({
      preview: {
        title: 'Send “Spring timetable” to 2 contacts',
        cost: 1,
        canUndo: false,
        after: { bodyBlocks: [{ type: 'text' }] },
      },
      targets: { references: [{ name: 'Everyone' }] },
    });
  });

  test('goes only to the audience that the card listed', async () => {
    const { owner, run, campaignId } = await proposeSend();
    await createSampleContact(owner, OPTED_IN);

    await approveLastStep(owner, run);

    expect(
      (await owner.call(getCampaign, { id: campaignId })).recipientCount,
    ).toBe(2);
  });

  test('of a campaign that was edited since makes a new revision', async () => {
    const { owner, campaignId, stepId } = await proposeSend();
    await owner.call(updateCampaign, {
      id: campaignId,
      subject: 'Prices go up',
    });

    const response = await owner.send(approveAgentStep, { id: stepId });

    expect(response).toMatchObject({
      status: 409,
      body: {
        current: {
          revision: 2,
          status: 'pending',
          preview: { after: { subject: 'Prices go up' } },
        },
      },
    });
    expect((await owner.call(getCampaign, { id: campaignId })).status).toBe(
      'draft',
    );
  });

  test('of an agreement that was edited since makes a new revision', async () => {
    const owner = await createOwner();
    const { id } = await operationSamples.agreements_send(owner, server);
    const run = await startRun(
      owner,
      buildToolReply('agreements_send', { id }),
    );
    await owner.call(updateAgreement, { id, expiryDays: 3 });

    const response = await owner.send(approveAgentStep, {
      id: run.steps[0].id,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { current: { revision: 2, status: 'pending' } },
    });
  });

  test('is a 402 with a short balance, and its card keeps waiting', async () => {
    const { owner, run, stepId } = await proposeSend();
    await spendCredits(owner.context, {
      amount: await getBalance(owner.context),
      reason: 'campaign',
      description: 'Other',
    });

    expect((await owner.send(approveAgentStep, { id: stepId })).status).toBe(
      402,
    );
    expect((await settleRun(owner, run.id)).status).toBe('awaiting_approval');
  });
});

test('a publish shows only the pages that change, and a later edit of the draft makes a new revision', async () => {
  const owner = await createOwner();
  const { id } = await createPublishedSite(owner);
  await owner.call(saveSitePage, { id, path: '/prices' });
  const { steps } = await startRun(
    owner,
    buildToolReply('sites_publish', { id }),
  );
  expect(steps[0].preview.after.pages).toMatchObject([{ path: '/prices' }]);

  await owner.call(saveSitePage, { id, path: '/unfinished' });

  expect(await owner.send(approveAgentStep, { id: steps[0].id })).toMatchObject(
    { status: 409, body: { current: { revision: 2, status: 'pending' } } },
  );
});

describe('a member without the right to approve', () => {
  async function proposeAsMember() {
    const owner = await createOwner();
    const member = await server.createMember(owner);
    const run = await startRun(
      member,
      buildTagReply(await createContactIds(owner, 1)),
    );
    return { owner, member, run };
  }

  test('sees whom their card waits for', async () => {
    const { member } = await proposeAsMember();

    expect(await member.call(listPendingApprovals)).toMatchObject({
      count: 1,
      approverNames: ['Olivia Owner'],
    });
  });

  test('has the approvers notified in the inbox and by email', async () => {
    const { owner, run } = await proposeAsMember();

    expect((await owner.call(listNotifications)).items).toMatchObject([
      { kind: 'approval', path: `/agent/runs/${run.id}` },
    ]);
    expect((await server.readMail(owner.user.email)).at(-1).subject).toContain(
      'needs your approval',
    );
  });

  test.each([editAgentStep, rejectAgentStep])(
    'is refused $name',
    async operation => {
      const { member, run } = await proposeAsMember();

      expect((await member.send(operation, run.steps[0])).status).toBe(403);
    },
  );

  test('does not see the runs of others', async () => {
    const { owner, run } = await proposeTagging();
    const member = await server.createMember(owner);

    expect((await member.call(listAgentRuns)).items).toEqual([]);
    expect((await member.call(listPendingApprovals)).count).toBe(0);
    expect((await member.send(getAgentRun, { id: run.id })).status).toBe(404);
  });

  test('has their run cancelled when they are removed', async () => {
    const { owner, member, run } = await proposeAsMember();

    await owner.call(removeMember, { id: member.user.id });

    expect((await settleRun(owner, run.id)).status).toBe('rejected');
  });
});

test('a requester who may approve is notified only if the card still waits after a minute', async () => {
  const waiting = await proposeTagging();
  const answered = await proposeTagging();
  await approveLastStep(answered.owner, answered.run);

  await server.advanceTime(61_000);
  await server.runJobs();

  expect((await waiting.owner.call(listNotifications)).items).toHaveLength(1);
  expect((await answered.owner.call(listNotifications)).items).toHaveLength(0);
});
