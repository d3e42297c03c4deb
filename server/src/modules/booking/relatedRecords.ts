import type { TimelineEntry } from '@worksprig/core/contacts';
import { and, eq, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import type { ContactIdQuery, TimelineSource } from '../../platform/module';
import { formatInZone } from '../../platform/time/zones';
import { findBookings, type BookingWithPage } from './readBookings';
import { bookings } from './tables';

export const buildBookedContactQuery: ContactIdQuery = (
  workspaceId,
  pageId,
) => {
  const condition = and(
    eq(bookings.workspaceId, workspaceId),
    eq(bookings.status, 'confirmed'),
    pageId ? eq(bookings.pageId, pageId) : undefined,
  );
  return sql`select ${bookings.contactId} from ${bookings} where ${condition}`;
};

function buildTimelineEntries(
  { id, eventId, page, start, createdAt, cancelledAt }: BookingWithPage,
  timeZone: string,
) {
  const date = formatInZone(Date.parse(start), timeZone, {
    day: 'numeric',
    month: 'long',
  });
  const time = formatInZone(Date.parse(start), timeZone, {
    timeStyle: 'short',
  });
  const summary = `“${page.title}” for ${date}, ${time}`;
  const entries: TimelineEntry[] = [
    {
      id,
      kind: 'booked',
      title: `Booked ${summary}`,
      at: createdAt,
      link: eventId ? { type: 'event', id: eventId } : null,
    },
  ];
  if (cancelledAt) {
    entries.push({
      id: `${id}:cancelled`,
      kind: 'booking_cancelled',
      title: `Cancelled ${summary}`,
      at: cancelledAt,
      link: null,
    });
  }
  return entries;
}

export const listBookingTimeline: TimelineSource = async (context, contact) => {
  const contactBookings = await findBookings(
    context,
    eq(bookings.contactId, contact.id),
  );
  return contactBookings.flatMap(booking =>
    buildTimelineEntries(booking, context.actor.timeZone),
  );
};

export async function moveContactBookings(
  context: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  await context.db
    .update(bookings)
    .set({ contactId: targetContactId })
    .where(
      matchWorkspace(
        context,
        bookings,
        eq(bookings.contactId, sourceContactId),
      ),
    );
}
