import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  instantSchema,
  timeZoneSchema,
} from '../common';
import { MAX_QUESTION_COUNT } from './pageSchemas';

export const BOOKING_STATUSES = ['confirmed', 'cancelled'] as const;

const answerTextSchema = defineText(2000);

export const bookingRequestSchema = z.object({
  start: instantSchema,
  name: defineRequiredText(100).overwrite(name => name.replace(/\s+/g, ' ')),
  email: emailSchema,
  /** In the order of the page's questions, or keyed by question. */
  answers: z
    .union([
      z.array(answerTextSchema).max(MAX_QUESTION_COUNT),
      z.record(z.string(), answerTextSchema),
    ])
    .optional(),
  /** The zone of the times in the guest's mail. It defaults to the page's. */
  timeZone: timeZoneSchema.optional(),
  joinMailingList: z.boolean().optional(),
});

export const bookingSchema = z.object({
  id: z.string(),
  pageId: z.string(),
  /** Null once cancelled. */
  eventId: z.string().nullable(),
  contactId: z.string(),
  name: z.string(),
  email: z.string(),
  start: z.string(),
  end: z.string(),
  answers: z.array(z.object({ question: z.string(), answer: z.string() })),
  status: z.enum(BOOKING_STATUSES),
  createdAt: z.string(),
});

export type Booking = z.infer<typeof bookingSchema>;
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
