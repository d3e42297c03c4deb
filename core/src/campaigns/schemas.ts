import * as z from 'zod';
import { contentBlockSchema } from '../blocks';
import { defineText, idSchema } from '../common';

export const CAMPAIGN_STATUSES = [
  'draft',
  'scheduled',
  'sending',
  'sent',
  'failed',
] as const;

/** The lists of people behind the figures of a report. */
export const RECIPIENT_GROUPS = [
  'sent',
  'delivered',
  'opened',
  'clicked',
  'bounced',
  'unsubscribed',
  'uncertain',
  'refused',
  'leftOut',
] as const;

export const MAX_CAMPAIGN_BLOCK_COUNT = 100;

const countSchema = z.number().int();

function defineHeaderText(maxLength: number) {
  return defineText(maxLength).regex(/^[^\r\n]*$/, 'Use a single line.');
}

export const campaignFieldsSchema = z.object({
  subject: defineHeaderText(250),
  previewText: defineText(250),
  senderName: defineHeaderText(100),
  segmentId: idSchema.nullable(),
  sendsToEveryone: z
    .boolean()
    .describe('Without a segmentId, send to every opted-in contact'),
  bodyBlocks: z
    .array(contentBlockSchema)
    .max(MAX_CAMPAIGN_BLOCK_COUNT)
    .describe('{{firstName|there}} merges a contact field with a fallback'),
});

export const campaignSummarySchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  subject: z.string(),
  previewText: z.string(),
  senderName: z.string(),
  segmentId: z.string().nullable(),
  sendsToEveryone: z.boolean(),
  /** Null when no audience is chosen, or its segment was deleted before the send. */
  audienceName: z.string().nullable(),
  status: z.enum(CAMPAIGN_STATUSES),
  /** Why the campaign failed, returned to draft, or is waiting. */
  notice: z.string().nullable(),
  /** Increases with every edit. */
  revision: countSchema,
  scheduledAt: z.string().nullable(),
  startedAt: z.string().nullable(),
  stoppedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
  recipientCount: countSchema,
  /** Messages that may or may not have left before a crash or a lost connection. */
  uncertainCount: countSchema,
  /** Messages that the relay refused for a reason other than the address. */
  refusedCount: countSchema,
  /** Recipients dropped by a stop, a withdrawal or a deletion. Set when the send ends. */
  leftOutCount: countSchema,
  /** The charge less any refund. */
  creditsUsed: countSchema,
  stats: z.object({
    sent: countSchema,
    delivered: countSchema,
    opened: countSchema,
    clicked: countSchema,
    bounced: countSchema,
    unsubscribed: countSchema,
  }),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const campaignSchema = campaignSummarySchema.extend({
  bodyBlocks: z.array(contentBlockSchema),
});

export const deliverabilityCheckSchema = z.object({
  id: z.enum(['smtp', 'spf', 'dkim', 'dmarc', 'bounces']),
  title: z.string(),
  status: z.enum(['passed', 'warning', 'failed']),
  detail: z.string(),
  /** The TXT record to publish. */
  record: z.object({ name: z.string(), value: z.string() }).optional(),
});

export type Campaign = z.infer<typeof campaignSchema>;
export type CampaignFields = z.infer<typeof campaignFieldsSchema>;
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];
export type CampaignSummary = z.infer<typeof campaignSummarySchema>;
export type DeliverabilityCheck = z.infer<typeof deliverabilityCheckSchema>;
export type RecipientGroup = (typeof RECIPIENT_GROUPS)[number];
