import type { TimeRange } from '@worksprig/core/calendar';
import { and, eq, gt, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database/queries';
import { matchMemberEvents } from './attendees';
import { iterateOccurrences } from './occurrences';
import { events } from './tables';

export interface BusyTime {
  eventId: string;
  startMs: number;
  endMs: number;
}

const MEMBER_EVENT_CONDITION = and(
  eq(events.workspaceId, sql.placeholder('workspaceId')),
  matchMemberEvents(sql.placeholder('userId')),
  lt(events.start, sql.placeholder('end')),
);

const prepareSingleEventQuery = definePreparedQuery(db =>
  db
    .select({
      eventId: events.id,
      // Numbers spare the parsing of two timestamps a row.
      startMs: sql<number>`round(date_part('epoch', ${events.start}) * 1000)`,
      endMs: sql<number>`round(date_part('epoch', ${events.end}) * 1000)`,
    })
    .from(events)
    .where(
      and(
        MEMBER_EVENT_CONDITION,
        isNull(events.repeat),
        gt(events.end, sql.placeholder('start')),
      ),
    )
    .prepare('busy_single_events'),
);

const prepareSeriesQuery = definePreparedQuery(db =>
  db
    .select()
    .from(events)
    .where(and(MEMBER_EVENT_CONDITION, isNotNull(events.repeat)))
    .prepare('busy_series'),
);

/** The occurrences in a range that a member organises or attends, in no order. */
export async function listBusyTimes(
  { db }: Context,
  member: { workspaceId: string; userId: string },
  range: TimeRange,
): Promise<BusyTime[]> {
  const parameters = { ...member, ...range };
  const singleEvents = await prepareSingleEventQuery(db).execute(parameters);
  const seriesRows = await prepareSeriesQuery(db).execute(parameters);
  return singleEvents.concat(
    seriesRows.flatMap(series =>
      Array.from(iterateOccurrences(series, range), ({ start, end }) => ({
        eventId: series.id,
        startMs: Date.parse(start),
        endMs: Date.parse(end),
      })),
    ),
  );
}
