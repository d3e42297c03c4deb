import type * as operations from '@worksprig/core/calendar';
import type {
  CalendarEvent,
  EventTarget,
  TimeRange,
} from '@worksprig/core/calendar';
import {
  LIMITS,
  splitSearchWords,
  type ParsedInput,
} from '@worksprig/core/common';
import { and, gt, isNotNull, isNull, like, lt } from 'drizzle-orm';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import {
  buildPage,
  decodeCursor,
  queryPage,
  type CursorKey,
} from '../../platform/database/paging';
import {
  buildContainsPattern,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { getLocalDate } from '../../platform/time/zones';
import {
  attachParticipantSummaries,
  getParticipants,
  matchMemberEvents,
} from './attendees';
import {
  getFirstOccurrence,
  getOccurrence,
  iterateOccurrences,
} from './occurrences';
import { resolveRangeFilter } from './ranges';
import { events, type EventRow } from './tables';

type EventQuery = ParsedInput<typeof operations.listEvents>;

export type EventWithParticipants = Awaited<ReturnType<typeof getEvent>>;

function getCursorKey({ start, id }: EventRow): CursorKey {
  return [start, id];
}

function isKeyAfter(first: CursorKey, second: CursorKey): boolean {
  return first.join() > second.join();
}

export async function getEventRow(
  context: WorkspaceContext,
  id: string,
): Promise<EventRow> {
  return requireRow(
    await context.db
      .select()
      .from(events)
      .where(matchRecord(context, events, id)),
    'event',
  );
}

export async function getEvent(
  context: WorkspaceContext,
  { id, occurrenceDate }: EventTarget,
) {
  const event = await getEventRow(context, id);
  const occurrence = getOccurrence(
    event,
    event.repeat ? occurrenceDate : undefined,
  );
  return { ...event, ...occurrence, ...(await getParticipants(context, id)) };
}

/** The occurrences of `series` that can be on the page. Without `to`, only the first in `range` is listed. */
function expandSeries(
  series: EventRow,
  range: TimeRange,
  { to, limit, cursor }: EventQuery,
) {
  const cursorKey = cursor ? decodeCursor(cursor) : undefined;
  const start =
    to && cursorKey && cursorKey[0] > range.start ? cursorKey[0] : range.start;
  const items = [];
  for (const occurrence of iterateOccurrences(series, { ...range, start })) {
    const item = { ...series, ...occurrence };
    if (!cursorKey || isKeyAfter(getCursorKey(item), cursorKey)) {
      items.push(item);
    }
    if (!to || items.length > limit) {
      break;
    }
  }
  return items;
}

export async function listEvents(context: MemberContext, query: EventQuery) {
  const { db, actor } = context;
  const { q = '', memberId, limit, cursor } = query;
  const range = resolveRangeFilter(query, actor.timeZone);
  const condition = matchWorkspace(
    context,
    events,
    lt(events.start, range.end),
    memberId ? matchMemberEvents(memberId) : undefined,
    ...splitSearchWords(q).map(word =>
      like(events.searchText, buildContainsPattern(word)),
    ),
  );
  const singleEvents = await queryPage(
    db.select().from(events).$dynamic(),
    { limit: limit + 1, cursor },
    {
      where: and(condition, isNull(events.repeat), gt(events.end, range.start)),
      orderBy: [events.start, events.id],
      direction: 'asc',
      getKey: getCursorKey,
    },
  );
  const seriesRows = await db
    .select()
    .from(events)
    .where(and(condition, isNotNull(events.repeat)));
  const occurrences = [
    ...singleEvents.items.map(event => ({
      ...event,
      ...getFirstOccurrence(event),
    })),
    ...seriesRows.flatMap(series => expandSeries(series, range, query)),
  ].sort((first, second) =>
    isKeyAfter(getCursorKey(first), getCursorKey(second)) ? 1 : -1,
  );
  const { items, nextCursor } = buildPage(occurrences, limit, getCursorKey);
  return {
    items: await attachParticipantSummaries(context, items),
    nextCursor,
  };
}

/** The events that the actor organises or attends today, in the actor's zone. */
export async function listTodayEvents(
  context: MemberContext,
): Promise<CalendarEvent[]> {
  const { actor, clock } = context;
  const today = getLocalDate(clock.now(), actor.timeZone);
  const { items } = await listEvents(context, {
    from: today,
    to: today,
    memberId: actor.userId,
    limit: LIMITS.pageSize,
  });
  return items;
}
