import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  emptySchema,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  campaignSummarySchema,
  deliverabilityCheckSchema,
  RECIPIENT_GROUPS,
} from './schemas';

const openSeriesSchema = z.array(
  z.object({ start: z.string(), count: z.number().int() }),
);

export const getCampaignReport = defineOperation({
  name: 'campaigns_report',
  summary: 'Read the results, opens over time and top links of a campaign',
  method: 'GET',
  path: '/campaigns/{id}/report',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: z.object({
    stats: campaignSummarySchema.shape.stats,
    opensByHour: openSeriesSchema,
    opensByDay: openSeriesSchema,
    topLinks: z.array(
      z.object({
        url: z.string(),
        label: z.string(),
        clicked: z.number().int(),
      }),
    ),
    /** False when the server receives no bounce that arrives after the send. */
    hasBounceRoute: z.boolean(),
  }),
});

export type CampaignReport = z.infer<typeof getCampaignReport.output>;

export const listCampaignRecipients = defineOperation({
  name: 'campaigns_list_recipients',
  summary: 'List the people behind one figure of a campaign report',
  method: 'GET',
  path: '/campaigns/{id}/recipients',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema.extend({
    id: idSchema,
    group: z.enum(RECIPIENT_GROUPS).default('sent'),
  }),
  output: definePage(
    z.object({
      /** The contact's id. */
      id: z.string(),
      email: z.string(),
      firstName: z.string(),
      lastName: z.string(),
      /** When the person joined the group. Null for a message that was not sent. */
      at: z.string().nullable(),
    }),
  ),
});

export const submitMailReport = defineOperation({
  name: 'campaigns_submit_bounce',
  summary: 'Record a bounce or a complaint from the raw report message',
  method: 'POST',
  path: '/bounces',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: emptySchema,
  requestMediaType: 'message/rfc822',
  output: z.object({
    result: z.enum(['bounce', 'complaint', 'ignored', 'unmatched']),
  }),
});

export const checkDeliverability = defineOperation({
  name: 'campaigns_check_deliverability',
  summary: 'Check the mail server and the SPF, DKIM and DMARC records',
  method: 'GET',
  path: '/deliverability',
  access: 'member',
  effect: 'read',
  input: emptySchema,
  output: z.object({
    fromAddress: z.string(),
    checks: z.array(deliverabilityCheckSchema),
  }),
});
