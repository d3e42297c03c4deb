import * as z from 'zod';
import {
  ALL_CALLERS,
  defineOperation,
  definePage,
  defineText,
  emptySchema,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  eventDetailSchema,
  eventFieldsSchema,
  eventSchema,
  eventTargetSchema,
} from './schemas';
import {
  END_BEFORE_START_ISSUE,
  isEndAfterStart,
  rangeFilterSchema,
} from './timeRange';

const calendarFeedSchema = z.object({ url: z.string().nullish() });

export const listEvents = defineOperation({
  name: 'events_list',
  summary:
    'Find events by words, dates or member; with `to`, each repeat is listed',
  method: 'GET',
  path: '/events',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({
    ...rangeFilterSchema.shape,
    q: defineText(200).optional(),
    memberId: idSchema.optional(),
  }),
  output: definePage(eventSchema),
});

export const getEvent = defineOperation({
  name: 'events_get',
  summary: 'Read an event, or one occurrence of a repeating event',
  method: 'GET',
  path: '/events/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: eventTargetSchema.omit({ scope: true }),
  output: eventDetailSchema,
});

export const createEvent = defineOperation({
  name: 'events_create',
  summary: 'Add an event to the calendar; attending members are notified',
  method: 'POST',
  path: '/events',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: eventFieldsSchema
    .partial()
    .extend({
      id: idSchema.optional(),
      ...eventFieldsSchema.pick({ title: true, start: true, end: true }).shape,
    })
    .refine(isEndAfterStart, END_BEFORE_START_ISSUE),
  output: eventDetailSchema,
});

export const updateEvent = defineOperation({
  name: 'events_update',
  summary: 'Change an event; its members and booked guests are told of a move',
  method: 'PATCH',
  path: '/events/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: eventFieldsSchema.partial().extend(eventTargetSchema.shape),
  output: eventDetailSchema,
});

export const deleteEvent = defineOperation({
  name: 'events_delete',
  summary: 'Delete an event, which cancels its bookings',
  method: 'DELETE',
  path: '/events/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'delete',
  input: eventTargetSchema,
  output: idObjectSchema,
});

export const getCalendarFeed = defineOperation({
  name: 'calendar_feed_get',
  summary: 'Read the address of your private calendar feed',
  method: 'GET',
  path: '/calendar-feed',
  access: 'member',
  effect: 'read',
  input: emptySchema,
  output: calendarFeedSchema,
});

export const createCalendarFeed = defineOperation({
  name: 'calendar_feed_create',
  summary: 'Create your private calendar feed, revoking any earlier address',
  method: 'POST',
  path: '/calendar-feed',
  access: 'member',
  effect: 'write',
  input: emptySchema,
  output: calendarFeedSchema,
  secretFields: ['url'],
});

export const revokeCalendarFeed = defineOperation({
  name: 'calendar_feed_revoke',
  summary: 'Revoke your private calendar feed',
  method: 'DELETE',
  path: '/calendar-feed',
  access: 'member',
  effect: 'delete',
  input: emptySchema,
  output: calendarFeedSchema,
});
