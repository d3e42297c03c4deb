import * as z from 'zod';
import {
  APP_AND_KEY,
  defineOperation,
  defineRequiredText,
  type RecordType,
} from '../common';

export const SEARCH_TYPES = [
  'contact',
  'campaign',
  'event',
  'design',
  'site',
  'agreement',
  'pressKit',
] as const satisfies RecordType[];

export const MAX_SEARCH_LIMIT = 50;

const searchTypeSchema = z.enum(SEARCH_TYPES);

const searchResultSchema = z.object({
  type: searchTypeSchema,
  id: z.string(),
  title: z.string(),
  detail: z.string(),
});

export type SearchType = z.infer<typeof searchTypeSchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchWorkspace = defineOperation({
  name: 'search_list',
  summary:
    'Find the contacts, campaigns, events, designs, sites, agreements and press kits that match every word',
  method: 'GET',
  path: '/search',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: z.object({
    q: defineRequiredText(200),
    type: searchTypeSchema.optional(),
    /** Applies to each type. */
    limit: z.number().int().min(1).max(MAX_SEARCH_LIMIT).default(5),
  }),
  output: z.object({
    /** Grouped in the order of `SEARCH_TYPES`. */
    items: z.array(searchResultSchema),
    /** The types with more than `limit` matches. */
    truncatedTypes: z.array(searchTypeSchema),
  }),
});
