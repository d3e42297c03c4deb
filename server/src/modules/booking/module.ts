import * as operations from '@worksprig/core/booking';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { listPageSlots } from './availability';
import {
  createBookingPage,
  deleteBookingPage,
  getBookingPage,
  getPublicPage,
  listBookingPages,
  reassignHostedPages,
  updateBookingPage,
} from './bookingPages';
import { bookSlot } from './bookSlot';
import {
  cancelBooking,
  cancelEventBookings,
  closeBookingPages,
  moveEventBookings,
} from './changeBookings';
import { registerBookRoutes } from './guest/bookRoutes';
import { registerManageRoutes } from './guest/manageRoutes';
import { listBookings } from './readBookings';
import {
  buildBookedContactQuery,
  listBookingTimeline,
  moveContactBookings,
} from './relatedRecords';
import { bookingReminderJob } from './reminderJob';

export const bookingModule: ServerModule = {
  handlers: [
    defineHandler(operations.listBookingPages, listBookingPages),
    defineHandler(operations.getBookingPage, getBookingPage),
    defineHandler(operations.createBookingPage, createBookingPage),
    defineHandler(operations.updateBookingPage, updateBookingPage),
    defineHandler(operations.deleteBookingPage, deleteBookingPage),
    defineHandler(operations.listBookings, listBookings),
    defineHandler(operations.cancelBooking, cancelBooking),
    defineHandler(operations.bookSlot, bookSlot),
    defineHandler(operations.listFreeTimes, async (context, input) =>
      listPageSlots(context, await getBookingPage(context, input), input),
    ),
    defineHandler(operations.listSlots, async (context, input) =>
      listPageSlots(context, await getPublicPage(context, input.slug), input),
    ),
  ],
  jobs: [bookingReminderJob],
  registerPages(router, context) {
    registerBookRoutes(router, context);
    registerManageRoutes(router, context);
  },
  contactIdQueries: { booked: buildBookedContactQuery },
  listTimeline: listBookingTimeline,
  moveContactRecords: moveContactBookings,
  reassignMemberRecords: reassignHostedPages,
  handleEventMove: moveEventBookings,
  handleEventDeletion: cancelEventBookings,
  closeWorkspace: closeBookingPages,
};
