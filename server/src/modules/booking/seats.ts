import { eq, ne } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import {
  addEventContacts,
  deleteEventRow,
  getEventRow,
  insertEventRow,
  removeEventContact,
  type EventRow,
} from '../calendar';
import type { Slot } from './availability';
import { bookings, type BookingPageRow, type BookingRow } from './tables';

// A booked slot is one event on the host's calendar, which all its guests attend.

export async function takeSeat(
  context: WorkspaceContext,
  page: BookingPageRow,
  { start, end, eventId }: Slot,
  { name, contactId }: Pick<BookingRow, 'name' | 'contactId'>,
): Promise<EventRow> {
  if (eventId) {
    await addEventContacts(context, eventId, 'attendee', [contactId]);
    return getEventRow(context, eventId);
  }
  const isPrivate = page.capacity === 1;
  return insertEventRow(context, {
    title: isPrivate ? `${page.title} with ${name}` : page.title,
    start,
    end,
    timeZone: page.timeZone,
    place: page.place,
    source: 'booking',
    organizerId: page.hostId,
    attendeeIds: [contactId],
    contactId: isPrivate ? contactId : undefined,
    reminderMin: 10,
  });
}

function listOtherGuests(
  context: WorkspaceContext,
  eventId: string,
  bookingId: string,
) {
  return context.db
    .select({ contactId: bookings.contactId })
    .from(bookings)
    .where(
      matchWorkspace(
        context,
        bookings,
        eq(bookings.eventId, eventId),
        ne(bookings.id, bookingId),
      ),
    );
}

/** The id of the booking's event, unless other guests share it. */
export async function findUnsharedEventId(
  context: WorkspaceContext,
  { id, eventId }: BookingRow,
): Promise<string | undefined> {
  if (!eventId) {
    return undefined;
  }
  const otherGuests = await listOtherGuests(context, eventId, id);
  return otherGuests.length === 0 ? eventId : undefined;
}

/** Call it once the stored booking no longer refers to `eventId`, whose deletion would cascade to it. */
export async function releaseSeat(
  context: WorkspaceContext,
  { id, eventId, contactId }: BookingRow,
): Promise<void> {
  if (!eventId) {
    return;
  }
  const otherGuests = await listOtherGuests(context, eventId, id);
  if (otherGuests.length === 0) {
    await deleteEventRow(context, eventId);
  } else if (otherGuests.every(guest => guest.contactId !== contactId)) {
    await removeEventContact(context, eventId, contactId);
  }
}
