import * as operations from '@worksprig/core/calendar';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from './feed';
import { getEvent, listEvents } from './readEvents';
import {
  buildEventContactQuery,
  copyContactLinks,
  listEventTimeline,
  reassignMemberEvents,
} from './relatedRecords';
import { createEvent, deleteEvent, updateEvent } from './writeEvents';

export const calendarModule: ServerModule = {
  handlers: [
    defineHandler(operations.listEvents, listEvents),
    defineHandler(operations.getEvent, getEvent),
    defineHandler(operations.createEvent, createEvent),
    defineHandler(operations.updateEvent, updateEvent),
    defineHandler(operations.deleteEvent, deleteEvent),
    defineHandler(operations.getCalendarFeed, getCalendarFeed),
    defineHandler(operations.createCalendarFeed, createCalendarFeed),
    defineHandler(operations.revokeCalendarFeed, revokeCalendarFeed),
  ],
  contactIdQueries: { event: buildEventContactQuery },
  listTimeline: listEventTimeline,
  moveContactRecords: copyContactLinks,
  reassignMemberRecords: reassignMemberEvents,
};
