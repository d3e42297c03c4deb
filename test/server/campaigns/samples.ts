import { createCampaign, sendCampaign } from '@worksprig/core/campaigns';
import { createSegment } from '@worksprig/core/contacts';
import { createSampleContact, OPTED_IN } from '../contacts/samples';

export async function createSampleCampaign(owner, fields = {}) {
  return owner.call(createCampaign, {
    subject: 'Spring timetable',
    senderName: 'Olivia at Harbour',
    segmentId: (await owner.call(createSegment, { name: 'Everyone' })).id,
    bodyBlocks: [{ type: 'text', text: 'Hi {{firstName|there}}' }],
    ...fields,
  });
}

async function createDraftInput(owner) {
  await createSampleContact(owner, OPTED_IN);
  const { id } = await createSampleCampaign(owner, { previewText: 'New' });
  return { id };
}

async function createSendingInput(owner) {
  const { id } = await owner.call(sendCampaign, await createDraftInput(owner));
  return { id };
}

async function createResendInput(owner, server) {
  const { id } = await createSendingInput(owner);
  await server.query(
    `update campaign_recipients set status = 'sending' where campaign_id = $1`,
    [id],
  );
  await server.runJobs();
  return { id, group: 'uncertain' };
}

export const operationSamples = {
  campaigns_get: createDraftInput,
  campaigns_update: async owner => ({
    ...(await createDraftInput(owner)),
    subject: 'Summer timetable',
    previewText: 'Longer evenings',
    senderName: 'Harbour',
    segmentId: null,
    sendsToEveryone: true,
    bodyBlocks: [{ type: 'divider' }],
  }),
  campaigns_delete: createDraftInput,
  campaigns_duplicate: createDraftInput,
  campaigns_preview: createDraftInput,
  campaigns_quote: createDraftInput,
  campaigns_send_test: createDraftInput,
  campaigns_send: createDraftInput,
  campaigns_unschedule: createDraftInput,
  campaigns_stop: createSendingInput,
  campaigns_resend: createResendInput,
  campaigns_report: createSendingInput,
  campaigns_list_recipients: createSendingInput,
  campaigns_submit_bounce: () => ({
    requestBody: () => 'Subject: Out of office\r\n\r\nBack on Monday.\r\n',
  }),
};
