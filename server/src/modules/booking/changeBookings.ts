import type { BookingRequest } from '@worksprig/core/booking';
import { and, eq, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchRecord, matchWorkspace } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import {
  getEventRow,
  lockCalendar,
  saveEventRow,
  type EventRow,
} from '../calendar';
import { consumeFreeMailQuota } from '../workspaces';
import { requireSlot } from './availability';
import { assertPageActive } from './bookingPages';
import { notifyHost, sendInvitation } from './notices';
import {
  findBookings,
  getBooking,
  matchView,
  type BookingWithPage,
} from './readBookings';
import { scheduleReminder } from './reminderJob';
import { findUnsharedEventId, releaseSeat, takeSeat } from './seats';
import { bookingPages, bookings, type BookingRow } from './tables';

export function canGuestChange(
  { clock }: WorkspaceContext,
  booking: BookingRow,
): boolean {
  return booking.status === 'confirmed' && booking.start > getInstant(clock);
}

export function assertGuestCanChange(
  context: WorkspaceContext,
  booking: BookingRow,
): void {
  if (!canGuestChange(context, booking)) {
    throw new ConflictError(
      'booking_closed',
      'This booking was cancelled or has begun, so it can’t be changed.',
    );
  }
}

/** Stores a change and tells the guest, unless the booking was over both before and after it. */
async function reviseBooking(
  context: WorkspaceContext,
  previous: BookingWithPage,
  changes: Partial<BookingRow>,
): Promise<BookingWithPage> {
  const values = { ...changes, sequence: previous.sequence + 1 };
  await context.db
    .update(bookings)
    .set(values)
    .where(matchRecord(context, bookings, previous.id));
  const booking = { ...previous, ...values };
  const now = getInstant(context.clock);
  if (previous.end > now || booking.end > now) {
    await sendInvitation(
      context,
      booking,
      booking.status === 'cancelled' ? 'cancelled' : 'moved',
    );
  }
  return booking;
}

async function moveBooking(
  context: WorkspaceContext,
  previous: BookingWithPage,
  { id: eventId, start, end, place }: EventRow,
  timeZone = previous.timeZone,
) {
  const booking = await reviseBooking(context, previous, {
    eventId,
    start,
    end,
    place,
    timeZone,
    remindedAt: null,
  });
  await scheduleReminder(context, booking);
  return booking;
}

function markCancelled(context: WorkspaceContext, booking: BookingWithPage) {
  return reviseBooking(context, booking, {
    status: 'cancelled',
    eventId: null,
    cancelledAt: getInstant(context.clock),
  });
}

async function lockBooking(
  context: WorkspaceContext,
  id: string,
): Promise<BookingWithPage> {
  await lockCalendar(context);
  return getBooking(context, id);
}

export async function cancelBooking(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const previous = await lockBooking(context, id);
  if (previous.status === 'cancelled') {
    return previous;
  }
  const booking = await markCancelled(context, previous);
  await releaseSeat(context, previous);
  return booking;
}

export async function cancelAsGuest(
  context: WorkspaceContext,
  id: string,
): Promise<void> {
  const booking = await lockBooking(context, id);
  if (booking.status !== 'cancelled') {
    assertGuestCanChange(context, booking);
    await notifyHost(
      context,
      await cancelBooking(context, booking),
      'cancelled',
    );
  }
}

export async function rescheduleAsGuest(
  context: WorkspaceContext,
  id: string,
  { start, timeZone }: Pick<BookingRequest, 'start' | 'timeZone'>,
): Promise<void> {
  const previous = await lockBooking(context, id);
  const { page } = previous;
  assertGuestCanChange(context, previous);
  assertPageActive(page);
  if (start === previous.start) {
    return;
  }
  const unsharedEventId = await findUnsharedEventId(context, previous);
  const slot = await requireSlot(context, page, start, unsharedEventId);
  await consumeFreeMailQuota(context, previous.email);

  if (unsharedEventId && !slot.eventId) {
    // Moving the event keeps the host's notes on it.
    const event = {
      ...(await getEventRow(context, unsharedEventId)),
      start,
      end: slot.end,
      allDay: false,
      organizerId: page.hostId,
    };
    await saveEventRow(context, event);
    await moveBooking(context, previous, event, timeZone);
  } else {
    await moveBooking(
      context,
      previous,
      await takeSeat(context, page, slot, previous),
      timeZone,
    );
    await releaseSeat(context, previous);
  }
  await notifyHost(context, await getBooking(context, id), 'rescheduled');
}

export async function moveEventBookings(
  context: WorkspaceContext,
  eventId: string,
): Promise<void> {
  const event = await getEventRow(context, eventId);
  for (const booking of await findBookings(
    context,
    eq(bookings.eventId, eventId),
  )) {
    await consumeFreeMailQuota(context, booking.email);
    await moveBooking(context, booking, event);
  }
}

export async function cancelEventBookings(
  context: WorkspaceContext,
  eventId: string,
): Promise<void> {
  for (const booking of await findBookings(
    context,
    eq(bookings.eventId, eventId),
  )) {
    await markCancelled(context, booking);
  }
}

/** Cancels the bookings that match `condition` and are not over. The calendar must be locked. */
export async function cancelUpcomingBookings(
  context: WorkspaceContext,
  condition?: SQL,
): Promise<void> {
  for (const booking of await findBookings(
    context,
    and(matchView(context, 'upcoming'), condition),
  )) {
    await cancelBooking(context, booking);
  }
}

/** Deletes every page, then cancels each booking that is not over and tells its guest. */
export async function closeBookingPages(
  context: WorkspaceContext,
): Promise<void> {
  await lockCalendar(context);
  await context.db
    .update(bookingPages)
    .set({ active: false, deletedAt: getInstant(context.clock) })
    .where(matchWorkspace(context, bookingPages));
  await cancelUpcomingBookings(context);
}
