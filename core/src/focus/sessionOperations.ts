import * as z from 'zod';
import {
  defineOperation,
  defineText,
  emptySchema,
  idObjectSchema,
  idSchema,
} from '../common';
import { FOCUS_STATUSES, focusSessionSchema } from './sessions';

const MINUTES_MESSAGE = 'Enter a whole number of minutes from 1 to 180.';

const labelSchema = defineText(100);

export const plannedMinutesSchema = z
  .int(MINUTES_MESSAGE)
  .min(1, MINUTES_MESSAGE)
  .max(180, MINUTES_MESSAGE);

export const startFocusSession = defineOperation({
  name: 'focus_sessions_create',
  summary: 'Start a focus session',
  method: 'POST',
  path: '/focus-sessions',
  access: 'user',
  effect: 'write',
  input: z.object({
    id: idSchema.optional(),
    plannedMin: plannedMinutesSchema,
    label: labelSchema.optional(),
  }),
  output: focusSessionSchema,
});

export const getFocusSession = defineOperation({
  name: 'focus_sessions_get',
  summary: 'Read a focus session',
  method: 'GET',
  path: '/focus-sessions/{id}',
  access: 'user',
  effect: 'read',
  input: idObjectSchema,
  output: focusSessionSchema,
});

export const updateFocusSession = defineOperation({
  name: 'focus_sessions_update',
  summary: 'Pause, resume, finish, abandon or relabel a focus session',
  method: 'PATCH',
  path: '/focus-sessions/{id}',
  access: 'user',
  effect: 'write',
  input: idObjectSchema.extend({
    status: z.enum(FOCUS_STATUSES).optional(),
    label: labelSchema.optional(),
  }),
  output: focusSessionSchema,
});

export const deleteFocusSession = defineOperation({
  name: 'focus_sessions_delete',
  summary: 'Delete a focus session',
  method: 'DELETE',
  path: '/focus-sessions/{id}',
  access: 'user',
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const getFocusSummary = defineOperation({
  name: 'focus_summary',
  summary:
    'Read your focus streak and the minutes of the last 14 days, oldest first',
  method: 'GET',
  path: '/focus-summary',
  access: 'user',
  effect: 'read',
  input: emptySchema,
  output: z.object({
    streak: z.number().int(),
    bestStreak: z.number().int(),
    days: z.array(
      z.object({
        date: z.string(),
        minutes: z.number().int(),
        sessionCount: z.number().int(),
      }),
    ),
  }),
});

export type FocusSummary = z.infer<typeof getFocusSummary.output>;
