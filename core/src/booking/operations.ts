import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  dateSchema,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import { bookingRequestSchema, bookingSchema } from './bookingSchemas';
import { bookingPageFieldsSchema, bookingPageSchema } from './pageSchemas';

// Any text is accepted, so that a malformed slug is a 404 like an unknown one.
const slugParameterSchema = z.string();

/** Dates in the page's zone, both included. The default is 30 days from today. */
const slotRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .partial();

const slotListSchema = z.object({
  slots: z.array(z.object({ start: z.string(), end: z.string() })),
});

export type SlotRange = z.infer<typeof slotRangeSchema>;

export const listBookingPages = defineOperation({
  name: 'booking_pages_list',
  summary: 'List booking pages',
  method: 'GET',
  path: '/booking-pages',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(bookingPageSchema),
});

export const getBookingPage = defineOperation({
  name: 'booking_pages_get',
  summary: 'Read a booking page',
  method: 'GET',
  path: '/booking-pages/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: bookingPageSchema,
});

export const createBookingPage = defineOperation({
  name: 'booking_pages_create',
  summary: 'Create a public booking page',
  method: 'POST',
  path: '/booking-pages',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'publish',
  input: bookingPageFieldsSchema.partial().extend({
    id: idSchema.optional(),
    ...bookingPageFieldsSchema.pick({
      title: true,
      slug: true,
      durationMin: true,
    }).shape,
  }),
  output: bookingPageSchema,
});

export const updateBookingPage = defineOperation({
  name: 'booking_pages_update',
  summary: 'Change a booking page, or turn it on or off',
  method: 'PATCH',
  path: '/booking-pages/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'publish',
  input: bookingPageFieldsSchema.partial().extend({ id: idSchema }),
  output: bookingPageSchema,
});

export const deleteBookingPage = defineOperation({
  name: 'booking_pages_delete',
  summary: 'Delete a booking page, keeping the bookings already made',
  method: 'DELETE',
  path: '/booking-pages/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const listFreeTimes = defineOperation({
  name: 'booking_pages_list_slots',
  summary: 'List the free times of a booking page between two dates',
  method: 'GET',
  path: '/booking-pages/{id}/slots',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: slotRangeSchema.extend({ id: idSchema }),
  output: slotListSchema,
});

export const listBookings = defineOperation({
  name: 'bookings_list',
  summary: 'List bookings with the answers that guests wrote',
  method: 'GET',
  path: '/bookings',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({
    pageId: idSchema.optional(),
    eventId: idSchema.optional(),
    view: z.enum(['upcoming', 'past', 'cancelled']).optional(),
  }),
  output: definePage(bookingSchema),
});

export const cancelBooking = defineOperation({
  name: 'bookings_cancel',
  summary: 'Cancel a booking and tell its guest',
  method: 'POST',
  path: '/bookings/{id}/cancel',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'send',
  input: idObjectSchema,
  output: bookingSchema,
});

export const listSlots = defineOperation({
  name: 'book_list_slots',
  summary: 'List the slots that a public booking page offers',
  method: 'GET',
  path: '/book/{slug}/slots',
  access: 'public',
  callers: APP_AND_KEY,
  effect: 'read',
  input: slotRangeSchema.extend({ slug: slugParameterSchema }),
  output: slotListSchema,
});

export const bookSlot = defineOperation({
  name: 'book_slot',
  summary: 'Book a slot as a guest',
  method: 'POST',
  path: '/book/{slug}',
  access: 'public',
  callers: APP_AND_KEY,
  effect: 'send',
  input: bookingRequestSchema.extend({ slug: slugParameterSchema }),
  // A contact's id would show a stranger how long the address has been known.
  output: bookingSchema
    .omit({ contactId: true })
    .extend({ manageUrl: z.string().optional() }),
  secretFields: ['manageUrl'],
});
