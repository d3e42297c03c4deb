import {
  createBookingPage,
  deleteBookingPage,
  getBookingPage,
  listBookingPages,
  listBookings,
  updateBookingPage,
} from '@worksprig/core/booking';
import type { MemberContext } from '../../../platform/context';
import { runOperation } from '../../../platform/http/execute';
import { defineCreationUndo } from './undoCreation';
import { compareFields, defineWriteTool, pickFields } from './writeTool';

async function hasBookings(
  context: MemberContext,
  { id }: { id: string },
): Promise<boolean> {
  const { items } = await runOperation(context, listBookings, {
    pageId: id,
    limit: 1,
  });
  return items.length > 0;
}

export const BOOKING_PAGE_TOOLS = [
  defineWriteTool(createBookingPage, {
    async propose(_context, input) {
      const isPublished = input.active !== false;
      return {
        title: `${isPublished ? 'Publish' : 'Create'} the booking page “${input.title}”`,
        after: input,
        notes: [
          isPublished
            ? 'Anyone with its link can book at once.'
            : 'It takes no bookings until you turn it on.',
        ],
        canUndo: !isPublished,
      };
    },
    undo: defineCreationUndo(getBookingPage, deleteBookingPage, hasBookings),
  }),

  defineWriteTool(updateBookingPage, {
    async propose(context, { id, ...changes }) {
      const page = await runOperation(context, getBookingPage, { id });
      return {
        title: `Change the booking page “${page.title}”`,
        target: { type: 'bookingPage', id, name: page.title },
        ...compareFields(page, changes),
        notes: ['The public page changes at once.'],
      };
    },
  }),

  defineWriteTool(deleteBookingPage, {
    async propose(context, { id }) {
      const page = await runOperation(context, getBookingPage, { id });
      return {
        title: `Delete the booking page “${page.title}”`,
        target: { type: 'bookingPage', id, name: page.title },
        before: pickFields(page, ['slug', 'hostId', 'durationMin']),
        notes: ['Its link stops working. Bookings already made are kept.'],
      };
    },
    listOperation: listBookingPages,
  }),
];
