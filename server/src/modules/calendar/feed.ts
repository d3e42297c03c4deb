import type { TimeRange } from '@worksprig/core/calendar';
import { eq, gt, isNotNull, lt, or } from 'drizzle-orm';
import ical, {
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import * as z from 'zod';
import type {
  Context,
  MemberContext,
  WorkspaceContext,
} from '../../platform/context';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { addDays } from '../../platform/time/zones';
import {
  decryptToken,
  encryptToken,
  generateToken,
  hashToken,
} from '../../platform/tokens';
import { matchMemberEvents } from './attendees';
import { iterateOccurrences, type Occurrence } from './occurrences';
import { calendarFeeds, events, type EventRow } from './tables';

const TOKEN_PURPOSE = 'calendar-feed';

function matchFeed(context: WorkspaceContext, userId: string) {
  return matchWorkspace(
    context,
    calendarFeeds,
    eq(calendarFeeds.userId, userId),
  );
}

export async function getCalendarFeed(context: MemberContext) {
  const { db, settings, actor } = context;
  const [feed] = await db
    .select()
    .from(calendarFeeds)
    .where(matchFeed(context, actor.userId));
  const token =
    feed &&
    decryptToken(
      settings.APP_SECRET,
      TOKEN_PURPOSE,
      feed.encryptedToken,
      z.string(),
    );
  return {
    url: token ? `${settings.PUBLIC_URL}/calendar-feed/${token}.ics` : null,
  };
}

export async function deleteCalendarFeed(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db.delete(calendarFeeds).where(matchFeed(context, userId));
}

export async function revokeCalendarFeed(context: MemberContext) {
  await deleteCalendarFeed(context, context.actor.userId);
  return { url: null };
}

export async function createCalendarFeed(context: MemberContext) {
  const { db, settings, workspace, actor } = context;
  const token = generateToken();
  await deleteCalendarFeed(context, actor.userId);
  await db.insert(calendarFeeds).values({
    workspaceId: workspace.id,
    userId: actor.userId,
    tokenHash: hashToken(token),
    encryptedToken: encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, token),
  });
  return getCalendarFeed(context);
}

export async function getFeedByToken({ db }: Context, token: string) {
  return requireRow(
    await db
      .select()
      .from(calendarFeeds)
      .where(eq(calendarFeeds.tokenHash, hashToken(token))),
    'calendar feed',
  );
}

function buildFeedEntry(
  event: EventRow,
  occurrence: Occurrence,
): ICalEventData {
  const { allDay, reminderMin } = event;
  return {
    id: event.repeat ? `${event.id}-${occurrence.startDate}` : event.id,
    summary: event.title,
    allDay,
    start: new Date(allDay ? occurrence.startDate : occurrence.start),
    end: new Date(allDay ? addDays(occurrence.endDate, 1) : occurrence.end),
    location: event.place || null,
    description: event.notes || null,
    alarms: reminderMin === null ? [] : [{ triggerBefore: reminderMin * 60 }],
  };
}

/** Each occurrence is its own entry in UTC, so no reader's zone rules can move it. */
export async function listEventFeedEntries(
  context: WorkspaceContext,
  userId: string,
  range: TimeRange,
): Promise<ICalEventData[]> {
  const rows = await context.db
    .select()
    .from(events)
    .where(
      matchWorkspace(
        context,
        events,
        matchMemberEvents(userId),
        lt(events.start, range.end),
        or(gt(events.end, range.start), isNotNull(events.repeat)),
      ),
    )
    .orderBy(events.start);
  return rows.flatMap(event =>
    Array.from(iterateOccurrences(event, range), occurrence =>
      buildFeedEntry(event, occurrence),
    ),
  );
}

export function renderCalendarFile(
  { clock }: Context,
  calendar: Pick<ICalCalendarData, 'name' | 'method' | 'ttl'>,
  entries: ICalEventData[],
): string {
  const stamp = new Date(clock.now());
  return ical({
    ...calendar,
    // ical-generator writes the name unescaped.
    name: calendar.name?.replace(/\s+/g, ' '),
    prodId: { company: 'Worksprig', product: 'Calendar', language: 'EN' },
    events: entries.map(entry => ({ ...entry, stamp })),
  }).toString();
}
