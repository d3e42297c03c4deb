import * as z from 'zod';

export const METRIC_NAMES = [
  'emailsSent',
  'emailsOpened',
  'emailsClicked',
  'bookings',
  'siteViews',
  'agreementsCompleted',
  'newContacts',
  'creditsSpent',
] as const;

export const FUNNEL_STAGES = ['clicked', 'booked', 'signed'] as const;

/** A booking and a signature count for this many days after the person's first click. */
export const FUNNEL_WINDOW_DAYS = 30;

/** The first and last day, in the workspace's time zone. */
const periodSchema = z.object({ from: z.string(), to: z.string() });

const metricSchema = z.object({
  total: z.number().int(),
  previousTotal: z.number().int(),
  /** One value for each day of the period. */
  values: z.array(z.number().int()),
  previousValues: z.array(z.number().int()),
});

const campaignFunnelSchema = z.object({
  id: z.string(),
  title: z.string(),
  startedAt: z.string(),
  sent: z.number().int(),
  opened: z.number().int(),
  /** The number of people at each stage. */
  funnel: z.record(z.enum(FUNNEL_STAGES), z.number().int()),
});

export const analyticsSchema = z.object({
  timeZone: z.string(),
  today: z.string(),
  period: periodSchema,
  previousPeriod: periodSchema,
  metrics: z.record(z.enum(METRIC_NAMES), metricSchema),
  /** The campaigns that started in the period, newest first. */
  campaigns: z.array(campaignFunnelSchema),
});

export type Analytics = z.infer<typeof analyticsSchema>;
export type CampaignFunnel = z.infer<typeof campaignFunnelSchema>;
export type FunnelStage = (typeof FUNNEL_STAGES)[number];
export type Metric = z.infer<typeof metricSchema>;
export type MetricName = (typeof METRIC_NAMES)[number];
export type Period = z.infer<typeof periodSchema>;
