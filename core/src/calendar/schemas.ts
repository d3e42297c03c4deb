import * as z from 'zod';
import {
  dateSchema,
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '../common';

export const EVENT_SOURCES = ['manual', 'booking', 'rota'] as const;
export const REPEAT_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

/** A list omits `attendeeIds` for an event with more attending contacts than this. */
export const MAX_LISTED_CONTACT_COUNT = 25;
export const MAX_REMINDER_DAYS = 7;

const MAX_ATTENDEE_COUNT = 10_000;

export const eventFieldsSchema = z.object({
  title: defineRequiredText(250),
  start: instantSchema,
  end: instantSchema,
  allDay: z.boolean(),
  /** The zone whose wall clock repeats and all-day bounds follow. */
  timeZone: timeZoneSchema,
  place: defineText(300),
  notes: defineText(5000),
  /** Ids of members and of contacts. */
  attendeeIds: z
    .array(idSchema)
    .max(MAX_ATTENDEE_COUNT)
    .overwrite(ids => [...new Set(ids)]),
  contactId: idSchema.nullable(),
  repeat: z.enum(REPEAT_FREQUENCIES).nullable(),
  repeatUntil: dateSchema.nullable(),
  reminderMin: z
    .number()
    .int()
    .min(0)
    .max(MAX_REMINDER_DAYS * 24 * 60)
    .nullable(),
});

/** Without `occurrenceDate`, a write applies to the whole series. `scope` defaults to `this`. */
export const eventTargetSchema = z.object({
  id: idSchema,
  occurrenceDate: dateSchema.optional(),
  scope: z.enum(['this', 'following']).optional(),
});

/** One occurrence. The occurrences of a series share an `id` and differ in `startDate`. */
export const eventSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  /** The first and last day, in `timeZone`. */
  startDate: z.string(),
  endDate: z.string(),
  allDay: z.boolean(),
  timeZone: z.string(),
  place: z.string(),
  source: z.enum(EVENT_SOURCES),
  organizerId: z.string().nullable(),
  attendeeIds: z.array(z.string()).optional(),
  contactCount: z.number().int(),
  contactId: z.string().nullable(),
  repeat: z.enum(REPEAT_FREQUENCIES).nullable(),
  repeatUntil: z.string().nullable(),
  reminderMin: z.number().int().nullable(),
  createdAt: z.string(),
});

export const eventDetailSchema = eventSchema.extend({
  notes: z.string(),
  attendeeIds: z.array(z.string()),
  /** The attending contacts and the event's own contact. */
  contacts: z.array(z.object({ id: z.string(), name: z.string() })),
});

export type CalendarEvent = z.infer<typeof eventSchema>;
export type EventDetail = z.infer<typeof eventDetailSchema>;
export type EventFields = z.infer<typeof eventFieldsSchema>;
export type EventTarget = z.infer<typeof eventTargetSchema>;
export type EditScope = NonNullable<EventTarget['scope']>;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];
