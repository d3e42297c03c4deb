import { dateSchema, timeZoneSchema } from '@worksprig/core/common';
import * as z from 'zod';
import type { Context } from '../../../platform/context';
import {
  addDays,
  formatInZone,
  formatRangeInZone,
  getLocalDate,
  isRepeatedTime,
} from '../../../platform/time/zones';
import {
  findSlots,
  getLastBookableDate,
  MAX_RANGE_DAY_COUNT,
} from '../availability';
import type { BookingPageRow } from '../tables';
import { formatZoneOffset } from '../zoneLabels';

// The guest's date and the page's differ by at most this.
const ZONE_MARGIN_DAY_COUNT = 2;

// A mistyped address shows the default view rather than an error.
const viewSchema = z.object({
  timeZone: timeZoneSchema.optional().catch(undefined),
  date: dateSchema.optional().catch(undefined),
});

interface SlotSource {
  page: BookingPageRow;
  /** The event of the booking being rescheduled, which must not block its own move. */
  ignoredEventId?: string;
}

export type SlotMonth = Awaited<ReturnType<typeof loadSlotMonth>>;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getNextMonthStart(monthStart: string): string {
  return getMonthStart(addDays(monthStart, 31));
}

function formatSlotLabel(start: string, timeZone: string): string {
  const time = formatInZone(Date.parse(start), timeZone, {
    timeStyle: 'short',
  });
  return isRepeatedTime(Date.parse(start), timeZone)
    ? `${time} ${formatZoneOffset(start, timeZone)}`
    : time;
}

/** One month of a page's slots in the guest's zone. Without a `date` in `query`, it is the first month that has any. */
export async function loadSlotMonth(
  context: Context,
  { page, ignoredEventId }: SlotSource,
  query: unknown,
) {
  const view = viewSchema.parse(query);
  const timeZone = view.timeZone ?? page.timeZone;
  const today = getLocalDate(context.clock.now(), timeZone);

  async function listDatedSlots(firstDate: string, lastDate: string) {
    const range = {
      from: addDays(firstDate, -ZONE_MARGIN_DAY_COUNT),
      to: addDays(lastDate, ZONE_MARGIN_DAY_COUNT),
    };
    const slots = await findSlots(context, page, range, ignoredEventId);
    return slots
      .map(slot => ({
        ...slot,
        date: getLocalDate(Date.parse(slot.start), timeZone),
      }))
      .filter(slot => firstDate <= slot.date && slot.date <= lastDate);
  }

  async function findFirstDate() {
    const range = {
      from: addDays(today, -ZONE_MARGIN_DAY_COUNT),
      to: addDays(today, MAX_RANGE_DAY_COUNT),
    };
    const [firstSlot] = await findSlots(context, page, range, ignoredEventId);
    return firstSlot
      ? getLocalDate(Date.parse(firstSlot.start), timeZone)
      : today;
  }

  const targetDate = view.date ?? (await findFirstDate());
  const monthStart = getMonthStart(targetDate < today ? today : targetDate);
  const nextMonthStart = getNextMonthStart(monthStart);
  const slots = await listDatedSlots(monthStart, addDays(nextMonthStart, -1));
  const selectedDate = (
    slots.find(slot => slot.date >= targetDate) ?? slots.at(-1)
  )?.date;
  const hasNextMonth =
    nextMonthStart <= addDays(getLastBookableDate(context, page), 1);

  return {
    timeZone,
    isDefaultZone: !view.timeZone,
    monthStart,
    previousMonthStart:
      monthStart > today ? getMonthStart(addDays(monthStart, -1)) : undefined,
    nextMonthStart: hasNextMonth ? nextMonthStart : undefined,
    availableDates: new Set(slots.map(slot => slot.date)),
    selectedDate,
    times: slots
      .filter(slot => slot.date === selectedDate)
      .map(slot => ({
        start: slot.start,
        label: formatSlotLabel(slot.start, timeZone),
        summary: formatRangeInZone(slot, timeZone),
      })),
  };
}
