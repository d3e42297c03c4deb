import type { SlotRange } from '@worksprig/core/booking';
import type { TimeRange } from '@worksprig/core/calendar';
import { and, count, eq, gte, lt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { ConflictError, ValidationError } from '../../platform/errors';
import { formatInstant, MINUTE_MS } from '../../platform/time/clock';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  resolveLocalTime,
} from '../../platform/time/zones';
import { listBusyTimes } from '../calendar';
import { layOutSlots, listOpenings } from './slotLayout';
import { bookings, type BookingPageRow } from './tables';

export const MAX_RANGE_DAY_COUNT = 366;

const DEFAULT_RANGE_DAY_COUNT = 30;

export interface Slot extends TimeRange {
  /** The event to join, when other guests have booked this slot. */
  eventId?: string;
}

export function getLastBookableDate(
  { clock }: Context,
  page: BookingPageRow,
): string {
  return addDays(getLocalDate(clock.now(), page.timeZone), page.horizonDays);
}

async function listBookedEvents(
  { db }: Context,
  page: BookingPageRow,
  range: { start: string; end: string },
) {
  const rows = await db
    .select({
      eventId: bookings.eventId,
      start: bookings.start,
      end: bookings.end,
      guestCount: count(),
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.workspaceId, page.workspaceId),
        eq(bookings.pageId, page.id),
        gte(bookings.start, range.start),
        lt(bookings.start, range.end),
      ),
    )
    .groupBy(bookings.eventId, bookings.start, bookings.end);
  return rows.flatMap(({ eventId, start, end, guestCount }) =>
    eventId
      ? [
          {
            eventId,
            startMs: Date.parse(start),
            endMs: Date.parse(end),
            hasFreeSeat: guestCount < page.capacity,
          },
        ]
      : [],
  );
}

/** The slots that start on the dates `from` to `to`. `ignoredEventId` is an event about to be moved. */
export async function findSlots(
  context: Context,
  page: BookingPageRow,
  { from, to }: Required<SlotRange>,
  ignoredEventId?: string,
): Promise<Slot[]> {
  const getDayStartMs = (date: string) =>
    resolveLocalTime(date, 0, page.timeZone);
  const nowMs = context.clock.now();
  const range = {
    startMs: Math.max(
      getDayStartMs(from),
      nowMs + 1,
      nowMs + page.minNoticeMin * MINUTE_MS,
    ),
    endMs: Math.min(
      getDayStartMs(addDays(to, 1)),
      getDayStartMs(addDays(getLastBookableDate(context, page), 1)),
    ),
  };
  const openings = range.startMs < range.endMs ? listOpenings(page, range) : [];
  const [firstOpening, lastOpening] = [openings.at(0), openings.at(-1)];
  if (!firstOpening || !lastOpening) {
    return [];
  }
  const bufferMs = page.bufferMin * MINUTE_MS;
  const busyRange = {
    start: formatInstant(firstOpening.startMs - bufferMs),
    end: formatInstant(lastOpening.endMs + bufferMs),
  };
  const hostEvents = await listBusyTimes(
    context,
    { workspaceId: page.workspaceId, userId: page.hostId },
    busyRange,
  );
  const bookedEvents = await listBookedEvents(context, page, busyRange);
  const hostEventIds = new Set(hostEvents.map(({ eventId }) => eventId));
  // A booking made under an earlier host stays on that host's calendar, and keeps its seat.
  const busyTimes = [
    ...hostEvents,
    ...bookedEvents.filter(({ eventId }) => !hostEventIds.has(eventId)),
  ].sort((first, second) => first.startMs - second.startMs);
  return layOutSlots(
    page,
    openings,
    busyTimes.filter(({ eventId }) => eventId !== ignoredEventId),
    new Set(
      bookedEvents
        .filter(event => event.hasFreeSeat)
        .map(event => event.eventId),
    ),
  )
    .filter(({ startMs }) => range.startMs <= startMs && startMs < range.endMs)
    .map(({ startMs, endMs, eventId }) => ({
      start: formatInstant(startMs),
      end: formatInstant(endMs),
      eventId,
    }));
}

export async function listPageSlots(
  context: Context,
  page: BookingPageRow,
  range: SlotRange,
) {
  const from = range.from ?? getLocalDate(context.clock.now(), page.timeZone);
  const to = range.to ?? addDays(from, DEFAULT_RANGE_DAY_COUNT - 1);
  if (to < from || countDaysBetween(from, to) > MAX_RANGE_DAY_COUNT) {
    throw new ValidationError({
      to: `Choose a last day from 0 to ${MAX_RANGE_DAY_COUNT} days after the first.`,
    });
  }
  return { slots: await findSlots(context, page, { from, to }) };
}

/** Throws a 409 unless `start` is on offer. The result holds only while the calendar is locked. */
export async function requireSlot(
  context: Context,
  page: BookingPageRow,
  start: string,
  ignoredEventId?: string,
): Promise<Slot> {
  const date = getLocalDate(Date.parse(start), page.timeZone);
  const slots = await findSlots(
    context,
    page,
    { from: date, to: date },
    ignoredEventId,
  );
  const slot = slots.find(candidate => candidate.start === start);
  if (!slot) {
    throw new ConflictError(
      'slot_taken',
      'Slot taken: that time is no longer free. Please choose another.',
    );
  }
  return slot;
}
