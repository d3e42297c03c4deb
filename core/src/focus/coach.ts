import * as z from 'zod';
import {
  defineOperation,
  definePage,
  defineRequiredText,
  emptySchema,
  pageInputSchema,
} from '../common';

export const COACH_ROLES = ['user', 'assistant'] as const;

const coachMessageSchema = z.object({
  id: z.string(),
  role: z.enum(COACH_ROLES),
  text: z.string(),
  creditsUsed: z.number().int(),
  /** The answer reached its token cap. */
  isTruncated: z.boolean(),
  /** The question's model call is in flight. */
  isPending: z.boolean(),
  /** Why the question has no answer, in words for the user. */
  failure: z.string().nullable(),
  createdAt: z.string(),
});

export type CoachMessage = z.infer<typeof coachMessageSchema>;

export const getCoach = defineOperation({
  name: 'coach_get',
  summary: 'Read whether the server has a model for the coach',
  method: 'GET',
  path: '/coach',
  access: 'user',
  effect: 'read',
  input: emptySchema,
  output: z.object({ isAvailable: z.boolean() }),
});

export const listCoachMessages = defineOperation({
  name: 'coach_list_messages',
  summary: 'List your conversation with the coach, newest first',
  method: 'GET',
  path: '/coach/messages',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(coachMessageSchema),
});

export const askCoach = defineOperation({
  name: 'coach_ask',
  summary: 'Ask the coach, and charge the workspace for the answer',
  method: 'POST',
  path: '/coach/messages',
  access: 'member',
  effect: 'write',
  input: z.object({ text: defineRequiredText(4000) }),
  output: coachMessageSchema,
});

export const clearCoachMessages = defineOperation({
  name: 'coach_clear_messages',
  summary: 'Delete your conversation with the coach',
  method: 'DELETE',
  path: '/coach/messages',
  access: 'user',
  effect: 'delete',
  input: emptySchema,
  output: emptySchema,
});
