import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  instantSchema,
  pageInputSchema,
} from '../common';
import {
  CAMPAIGN_STATUSES,
  campaignFieldsSchema,
  campaignSchema,
  campaignSummarySchema,
} from './schemas';

const expectedRevisionSchema = z
  .number()
  .int()
  .optional()
  .describe('Fail with 409 if the campaign has been edited since');

export const listCampaigns = defineOperation({
  name: 'campaigns_list',
  summary: 'List campaigns with their status and results',
  method: 'GET',
  path: '/campaigns',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({
    status: z.enum(CAMPAIGN_STATUSES).optional(),
  }),
  output: definePage(campaignSummarySchema),
});

export const getCampaign = defineOperation({
  name: 'campaigns_get',
  summary: 'Read a campaign with its content and results',
  method: 'GET',
  path: '/campaigns/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: campaignSchema,
});

export const createCampaign = defineOperation({
  name: 'campaigns_create',
  summary: 'Draft an email campaign',
  method: 'POST',
  path: '/campaigns',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: campaignFieldsSchema.partial().extend({ id: idSchema.optional() }),
  output: campaignSchema,
});

export const updateCampaign = defineOperation({
  name: 'campaigns_update',
  summary: 'Change a campaign that has not been sent',
  method: 'PATCH',
  path: '/campaigns/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: campaignFieldsSchema
    .partial()
    .extend({ id: idSchema, expectedRevision: expectedRevisionSchema }),
  output: campaignSchema,
});

export const deleteCampaign = defineOperation({
  name: 'campaigns_delete',
  summary: 'Delete a campaign and its report',
  method: 'DELETE',
  path: '/campaigns/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const duplicateCampaign = defineOperation({
  name: 'campaigns_duplicate',
  summary: 'Copy a campaign into a new draft',
  method: 'POST',
  path: '/campaigns/{id}/duplicate',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema,
  output: campaignSchema,
});

export const previewCampaign = defineOperation({
  name: 'campaigns_preview',
  summary: 'Render a campaign as a contact would get it',
  method: 'GET',
  path: '/campaigns/{id}/preview',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema.extend({ contactId: idSchema.optional() }),
  output: z.object({
    senderName: z.string(),
    subject: z.string(),
    previewText: z.string(),
    html: z.string(),
    text: z.string(),
  }),
});

export const quoteCampaign = defineOperation({
  name: 'campaigns_quote',
  summary: 'Count the recipients and the cost of sending a campaign now',
  method: 'GET',
  path: '/campaigns/{id}/quote',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: z.object({
    recipientCount: z.number().int(),
    /** Contacts in the audience who have not opted in, or who bounced too often. */
    excludedCount: z.number().int(),
    cost: z.number().int(),
    balance: z.number().int(),
    hasPostalAddress: z.boolean(),
  }),
});

export const sendCampaignTest = defineOperation({
  name: 'campaigns_send_test',
  summary: 'Send a free test to members, by default the caller',
  method: 'POST',
  path: '/campaigns/{id}/test',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'send',
  input: idObjectSchema.extend({
    memberIds: z
      .array(idSchema)
      .min(1, 'Choose at least one person.')
      .max(10, 'Choose at most 10 people.')
      .optional(),
    /** Fills the merge tags. */
    contactId: idSchema.optional(),
  }),
  output: z.object({ sent: z.number().int() }),
});

export const sendCampaign = defineOperation({
  name: 'campaigns_send',
  summary: 'Send or schedule a campaign; without scheduledAt it goes now',
  method: 'POST',
  path: '/campaigns/{id}/send',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'send',
  input: idObjectSchema.extend({
    scheduledAt: instantSchema.nullish(),
    expectedRevision: expectedRevisionSchema,
    contactIds: z
      .array(idSchema)
      .optional()
      .describe('Limit the audience to these contacts'),
  }),
  output: campaignSchema,
});

export const unscheduleCampaign = defineOperation({
  name: 'campaigns_unschedule',
  summary: 'Turn a scheduled campaign back into a draft',
  method: 'POST',
  path: '/campaigns/{id}/unschedule',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: idObjectSchema,
  output: campaignSchema,
});

export const stopCampaign = defineOperation({
  name: 'campaigns_stop',
  summary: 'Stop a campaign that is sending, and refund what never left',
  method: 'POST',
  path: '/campaigns/{id}/stop',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema,
  output: campaignSchema,
});

export const resendCampaign = defineOperation({
  name: 'campaigns_resend',
  summary: 'Send the uncertain or the refused messages of a campaign again',
  method: 'POST',
  path: '/campaigns/{id}/resend',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'send',
  input: idObjectSchema.extend({ group: z.enum(['uncertain', 'refused']) }),
  output: campaignSchema,
});
