import * as z from 'zod';
import {
  APP_AND_KEY,
  dateSchema,
  defineOperation,
  definePage,
  idSchema,
  pageInputSchema,
} from '../common';
import { contactSchema } from '../contacts';
import { analyticsSchema, FUNNEL_STAGES } from './schemas';

const MAX_PERIOD_DAYS = 366;

export const getAnalytics = defineOperation({
  name: 'analytics_get',
  summary:
    'Read daily figures for a period and the period before, and the funnel of each campaign',
  method: 'GET',
  path: '/analytics',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: z.object({
    days: z.number().int().min(1).max(MAX_PERIOD_DAYS).default(30),
    /** The last day of the period. Defaults to today. */
    to: dateSchema.optional(),
  }),
  output: analyticsSchema,
});

export const listFunnelContacts = defineOperation({
  name: 'analytics_list_funnel_contacts',
  summary: 'List the people who reached one stage of a campaign’s funnel',
  method: 'GET',
  path: '/analytics/campaigns/{id}/contacts',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema.extend({ id: idSchema, stage: z.enum(FUNNEL_STAGES) }),
  output: definePage(contactSchema),
});
