import * as z from 'zod';
import { END_BEFORE_START_ISSUE } from '../calendar';
import {
  dateSchema,
  defineRequiredText,
  defineText,
  idSchema,
  slugSchema,
  timeZoneSchema,
} from '../common';

export const MAX_QUESTION_COUNT = 20;

const MINUTES_PER_DAY = 24 * 60;

const timeOfDaySchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time like 09:30.');

const weeklyWindowSchema = z
  .object({
    /** 0 is Sunday. */
    weekday: z.number().int().min(0).max(6),
    from: timeOfDaySchema,
    to: timeOfDaySchema,
  })
  .refine(({ from, to }) => to > from, {
    ...END_BEFORE_START_ISSUE,
    path: ['to'],
  });

export const bookingPageFieldsSchema = z.object({
  title: defineRequiredText(120),
  slug: slugSchema,
  description: defineText(2000),
  hostId: idSchema,
  place: defineText(300),
  timeZone: timeZoneSchema,
  durationMin: z.number().int().min(5).max(MINUTES_PER_DAY),
  bufferMin: z.number().int().min(0).max(MINUTES_PER_DAY),
  windows: z.array(weeklyWindowSchema).max(70),
  questions: z.array(defineRequiredText(300)).max(MAX_QUESTION_COUNT),
  minNoticeMin: z
    .number()
    .int()
    .min(0)
    .max(90 * MINUTES_PER_DAY),
  horizonDays: z.number().int().min(1).max(3650),
  daysOff: z
    .array(dateSchema)
    .max(1000)
    .overwrite(dates => [...new Set(dates)].sort()),
  /** Seats per slot. */
  capacity: z.number().int().min(1).max(1000),
  mailingListId: idSchema.nullable(),
  active: z.boolean(),
});

export const bookingPageSchema = bookingPageFieldsSchema.extend({
  id: z.string(),
  timeZone: z.string(),
  url: z.string(),
  upcomingCount: z.number().int(),
  createdAt: z.string(),
});

export type BookingPage = z.infer<typeof bookingPageSchema>;
export type BookingPageFields = z.infer<typeof bookingPageFieldsSchema>;
export type WeeklyWindow = z.infer<typeof weeklyWindowSchema>;
