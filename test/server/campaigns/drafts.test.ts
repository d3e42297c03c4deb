import {
  createCampaign,
  deleteCampaign,
  duplicateCampaign,
  sendCampaign,
  unscheduleCampaign,
  updateCampaign,
} from '@worksprig/core/campaigns';
import { deleteSegment } from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import { spendCredits } from '../../../server/src/modules/credits';
import {
  getInstant,
  HOUR_MS,
  MINUTE_MS,
} from '../../../server/src/platform/time/clock';
import { createSampleContact, OPTED_IN } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import { arrangeDraft, arrangeSend } from './support/campaignHelpers';

const server = await startTestServer();

function getFutureInstant(offsetMs = MINUTE_MS) {
  return getInstant(server.context.clock, offsetMs);
}

describe('editing', async () => {
  const { owner, id } = await arrangeDraft(server, 1);

  test('a link with another scheme is refused by field', async () => {
    const { body } = await owner.send(createCampaign, {
      bodyBlocks: [{ type: 'button', label: 'Go', url: 'ftp://example.com' }],
    });

    expect(Object.keys(body.errors)).toEqual(['bodyBlocks.0.url']);
  });

  test('a segment of another workspace is a 404', async () => {
    const { segmentId } = await arrangeDraft(server, 0);

    expect((await owner.send(createCampaign, { segmentId })).status).toBe(404);
  });

  test.for([updateCampaign, sendCampaign])(
    '$name refuses an old revision',
    async operation => {
      const { revision } = await owner.call(updateCampaign, {
        id,
        subject: 'New',
      });

      const { body } = await owner.send(operation, {
        id,
        expectedRevision: revision - 1,
      });

      expect(body).toMatchObject({
        code: 'version_conflict',
        current: { revision },
      });
    },
  );

  test('an incomplete draft is saved but not sent', async () => {
    const draft = await owner.call(createCampaign, {
      bodyBlocks: [{ type: 'button', label: 'Go', url: '' }],
    });

    const { body } = await owner.send(sendCampaign, { id: draft.id });

    expect(Object.keys(body.errors)).toEqual([
      'subject',
      'segmentId',
      'bodyBlocks.0.url',
    ]);
  });
});

describe('sending now', () => {
  test('a missing postal address is asked for', async () => {
    const { owner, id } = await arrangeDraft(server, 1, {
      workspace: { postalAddress: '' },
    });

    const { body } = await owner.send(sendCampaign, { id });

    expect(body).toMatchObject({
      status: 422,
      code: 'postal_address_required',
    });
  });

  test('a short balance is a 402 that leaves a draft', async () => {
    const { owner, id, readCampaign } = await arrangeDraft(server, 101, {
      credits: 1,
    });

    expect((await owner.send(sendCampaign, { id })).status).toBe(402);
    expect(await readCampaign()).toMatchObject({
      status: 'draft',
      recipientCount: 0,
    });
  });

  test('two concurrent sends charge once', async () => {
    const { owner, id, listCreditChanges } = await arrangeDraft(server, 1);

    const responses = await Promise.all(
      [1, 2].map(() => owner.send(sendCampaign, { id })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listCreditChanges()).toEqual([-1]);
  });

  test.for([updateCampaign, deleteCampaign])(
    '$name is refused during a send',
    async operation => {
      const { owner, id } = await arrangeSend(server, 1);

      expect((await owner.send(operation, { id })).status).toBe(409);
    },
  );

  test('a duplicate of a sent campaign is a draft without results', async () => {
    const { owner, id, readCampaign } = await arrangeSend(server, 1);
    await server.runJobs();
    const { subject, bodyBlocks, segmentId } = await readCampaign();

    const copy = await owner.call(duplicateCampaign, { id });

    expect(copy).toMatchObject({
      subject,
      bodyBlocks,
      segmentId,
      status: 'draft',
      stats: { sent: 0 },
    });
  });
});

describe('scheduling', () => {
  async function arrangeSchedule() {
    const draft = await arrangeDraft(server, 1);
    await draft.owner.call(sendCampaign, {
      id: draft.id,
      scheduledAt: getFutureInstant(),
    });
    return draft;
  }

  async function runJobsAfter(durationMs) {
    await server.advanceTime(durationMs);
    await server.runJobs();
  }

  test('the audience is counted and charged at the start', async () => {
    const { owner, readCampaign, listCreditChanges } = await arrangeSchedule();
    await createSampleContact(owner, OPTED_IN);
    await server.runJobs();
    expect(await listCreditChanges()).toEqual([]);

    await runJobsAfter(2 * MINUTE_MS);

    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      stats: { sent: 2 },
    });
    expect(await listCreditChanges()).toEqual([-1]);
  });

  test('contactIds keeps out contacts who match later', async () => {
    const { owner, id, readCampaign } = await arrangeDraft(server, 0);
    const contactIds = [(await createSampleContact(owner, OPTED_IN)).id];
    await owner.call(sendCampaign, {
      id,
      contactIds,
      scheduledAt: getFutureInstant(),
    });
    await createSampleContact(owner, OPTED_IN);

    await runJobsAfter(2 * MINUTE_MS);

    expect(await readCampaign()).toMatchObject({ stats: { sent: 1 } });
  });

  test('the balance is checked when scheduling', async () => {
    const { owner, id } = await arrangeDraft(server, 1, { credits: 0 });

    const response = await owner.send(sendCampaign, {
      id,
      scheduledAt: getFutureInstant(),
    });

    expect(response.status).toBe(402);
  });

  test('a time in the past is refused', async () => {
    const { owner, id } = await arrangeDraft(server, 1);

    const { body } = await owner.send(sendCampaign, {
      id,
      scheduledAt: '2020-01-01T09:00:00Z',
    });

    expect(body.errors).toHaveProperty('scheduledAt');
  });

  test('a short balance at the start fails the campaign and says so', async () => {
    const { owner, readCampaign } = await arrangeSchedule();
    await spendCredits(owner.context, {
      amount: 10,
      reason: 'agent',
      description: 'Task',
    });

    await runJobsAfter(2 * MINUTE_MS);

    const notification = (await server.readMail(owner.user.email)).at(-1);
    expect(await readCampaign()).toMatchObject({
      status: 'failed',
      stats: { sent: 0 },
    });
    expect(notification.text).toContain('needs 1 credit');
  });

  test('a deleted segment fails the campaign instead of widening it', async () => {
    const { owner, id, segmentId, readCampaign } = await arrangeSchedule();
    await owner.call(updateCampaign, { id, sendsToEveryone: true });
    await owner.call(deleteSegment, { id: segmentId });

    await runJobsAfter(2 * MINUTE_MS);

    expect(await readCampaign()).toMatchObject({
      status: 'failed',
      recipientCount: 0,
    });
  });

  test('an unscheduled campaign is not sent', async () => {
    const { owner, id, readCampaign } = await arrangeSchedule();
    await owner.call(unscheduleCampaign, { id });

    await runJobsAfter(2 * MINUTE_MS);

    expect(await readCampaign()).toMatchObject({
      status: 'draft',
      scheduledAt: null,
    });
  });

  test('a campaign over six hours late returns to draft with a notice', async () => {
    const { readCampaign } = await arrangeSchedule();

    await runJobsAfter(7 * HOUR_MS);

    expect(await readCampaign()).toMatchObject({
      status: 'draft',
      notice: expect.stringContaining('six hours'),
    });
  });
});
