import {
  END_BEFORE_START_ISSUE,
  isEndAfterStart,
} from '@worksprig/core/calendar';
import { foldText } from '@worksprig/core/common';
import type { WorkspaceContext } from '../../platform/context';
import {
  acquireLock,
  matchRecord,
  requireRow,
} from '../../platform/database/queries';
import { ValidationError } from '../../platform/errors';
import { countDaysBetween } from '../../platform/time/zones';
import { buildRecordValues } from '../workspaces';
import { setParticipants, type Participants } from './attendees';
import { getAllDayRange, getFirstOccurrence } from './occurrences';
import { events, type EventRow } from './tables';

// Writes that notify nobody. The operations in writeEvents.ts, and bookings, build on them.

const MAX_REPEATING_DAY_COUNT = 31;

type EventValues = Omit<
  typeof events.$inferInsert,
  'workspaceId' | 'createdAt' | 'searchText'
>;

/** Serializes event changes and bookings in a workspace, so a host's free time holds until the commit. */
export function lockCalendar({
  db,
  workspace,
}: WorkspaceContext): Promise<void> {
  return acquireLock(db, `calendar:${workspace.id}`);
}

/** Validates the fields against each other, and adds the derived columns. */
function buildRowValues(event: EventValues) {
  if (!isEndAfterStart(event)) {
    throw new ValidationError({ end: END_BEFORE_START_ISSUE.error });
  }
  const { startDate, endDate } = getFirstOccurrence(event);
  if (event.repeat && event.repeatUntil && event.repeatUntil < startDate) {
    throw new ValidationError({
      repeatUntil: 'Choose a last day that is not before the start.',
    });
  }
  if (
    event.repeat &&
    countDaysBetween(startDate, endDate) >= MAX_REPEATING_DAY_COUNT
  ) {
    throw new ValidationError({
      end: `A repeating event can last at most ${MAX_REPEATING_DAY_COUNT} days.`,
    });
  }
  if (event.source === 'booking' && event.repeat) {
    throw new ValidationError({ repeat: 'A booking can’t repeat.' });
  }
  return {
    ...event,
    ...(event.allDay && getAllDayRange(startDate, endDate, event.timeZone)),
    ...(!event.repeat && { repeatUntil: null, excludedDates: [] }),
    searchText: foldText(`${event.title} ${event.place ?? ''}`),
  };
}

export async function insertEventRow(
  context: WorkspaceContext,
  { attendeeIds, contactId, ...values }: EventValues & Partial<Participants>,
): Promise<EventRow> {
  const rows = await context.db
    .insert(events)
    .values({ ...buildRowValues(values), ...buildRecordValues(context) })
    .returning();
  const event = requireRow(rows, 'event');
  await setParticipants(context, event.id, { attendeeIds, contactId });
  return event;
}

export async function saveEventRow(
  context: WorkspaceContext,
  event: EventRow,
): Promise<void> {
  await context.db
    .update(events)
    .set(buildRowValues(event))
    .where(matchRecord(context, events, event.id));
}

export async function deleteEventRow(
  context: WorkspaceContext,
  id: string,
): Promise<void> {
  await context.db.delete(events).where(matchRecord(context, events, id));
}
