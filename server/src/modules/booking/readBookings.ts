import type * as operations from '@worksprig/core/booking';
import type { ParsedInput } from '@worksprig/core/common';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import {
  bookingPages,
  bookings,
  type BookingPageRow,
  type BookingRow,
} from './tables';

type BookingQuery = ParsedInput<typeof operations.listBookings>;

export interface BookingWithPage extends BookingRow {
  page: BookingPageRow;
}

export async function findBookings(
  context: WorkspaceContext,
  condition: SQL | undefined,
): Promise<BookingWithPage[]> {
  const rows = await context.db
    .select({ booking: bookings, page: bookingPages })
    .from(bookings)
    .innerJoin(
      bookingPages,
      matchWorkspace(
        context,
        bookingPages,
        eq(bookingPages.id, bookings.pageId),
      ),
    )
    .where(matchWorkspace(context, bookings, condition));
  return rows.map(({ booking, page }) => ({ ...booking, page }));
}

export async function getBooking(
  context: WorkspaceContext,
  id: string,
): Promise<BookingWithPage> {
  return requireRow(
    await findBookings(context, eq(bookings.id, id)),
    'booking',
  );
}

export function matchView(
  { clock }: WorkspaceContext,
  view: NonNullable<BookingQuery['view']>,
) {
  const isConfirmed = eq(bookings.status, 'confirmed');
  switch (view) {
    case 'upcoming':
      return and(isConfirmed, gt(bookings.end, getInstant(clock)));
    case 'past':
      return and(isConfirmed, lte(bookings.end, getInstant(clock)));
    case 'cancelled':
      return eq(bookings.status, 'cancelled');
  }
}

export function listBookings(context: WorkspaceContext, query: BookingQuery) {
  const { pageId, eventId, view } = query;
  return queryPage(context.db.select().from(bookings).$dynamic(), query, {
    where: matchWorkspace(
      context,
      bookings,
      pageId ? eq(bookings.pageId, pageId) : undefined,
      eventId ? eq(bookings.eventId, eventId) : undefined,
      view && matchView(context, view),
    ),
    orderBy: [bookings.start, bookings.id],
    direction: view === 'past' || view === 'cancelled' ? 'desc' : 'asc',
    getKey: row => [row.start, row.id],
  });
}
