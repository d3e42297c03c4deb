import * as z from 'zod';
import { defineOperation, definePage, pageInputSchema } from '../common';

export const FOCUS_STATUSES = [
  'running',
  'paused',
  'done',
  'abandoned',
] as const;

export const focusSessionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  plannedMin: z.number().int(),
  /** 0 until the session is done. */
  actualMin: z.number().int(),
  status: z.enum(FOCUS_STATUSES),
  startedAt: z.string(),
  /** The start of the current pause. */
  pausedAt: z.string().nullable(),
  /** The total duration of earlier pauses. */
  pausedMs: z.number().int(),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;
export type FocusStatus = FocusSession['status'];

// Apart from the other session operations, because the app's first bundle needs only this one.
export const listFocusSessions = defineOperation({
  name: 'focus_sessions_list',
  summary: 'List your focus sessions, newest first',
  method: 'GET',
  path: '/focus-sessions',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(focusSessionSchema),
});
