import * as z from 'zod';
import { dateSchema, defineText, idSchema, instantSchema } from '../common';

/** Where the due day lies relative to today, in the reader's time zone. */
export const DUE_PERIODS = ['overdue', 'today', 'later'] as const;

/** The local hour at which a follow-up that has only a date falls due. */
export const DEFAULT_DUE_HOUR = 9;

export const followUpFieldsSchema = z.object({
  assigneeId: idSchema,
  dueAt: z.union([instantSchema, dateSchema], 'Choose a date.'),
  note: defineText(2000),
  done: z.boolean(),
});

export const followUpSchema = z.object({
  id: z.string(),
  contactId: z.string(),
  contactName: z.string(),
  assigneeId: z.string().nullable(),
  dueAt: z.string(),
  note: z.string(),
  done: z.boolean(),
  createdAt: z.string(),
});

export type DuePeriod = (typeof DUE_PERIODS)[number];
export type FollowUp = z.infer<typeof followUpSchema>;
