import { and, eq, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import type { ContactIdQuery, TimelineSource } from '../../platform/module';
import { deleteCalendarFeed } from './feed';
import { eventContacts, eventMembers, events } from './tables';

export const buildEventContactQuery: ContactIdQuery = (
  workspaceId,
  eventId,
) => {
  const condition = and(
    eq(eventContacts.workspaceId, workspaceId),
    eventId ? eq(eventContacts.eventId, eventId) : undefined,
  );
  return sql`select ${eventContacts.contactId} from ${eventContacts} where ${condition}`;
};

/** Bookings have their own entries, so only manual events are listed. */
export const listEventTimeline: TimelineSource = async (context, contact) => {
  const rows = await context.db
    .selectDistinct({ id: events.id, title: events.title, start: events.start })
    .from(eventContacts)
    .innerJoin(
      events,
      and(
        eq(events.workspaceId, eventContacts.workspaceId),
        eq(events.id, eventContacts.eventId),
      ),
    )
    .where(
      matchWorkspace(
        context,
        eventContacts,
        eq(eventContacts.contactId, contact.id),
        eq(events.source, 'manual'),
      ),
    );
  return rows.map(({ id, title, start }) => ({
    id,
    kind: 'event',
    title: `Event “${title}”`,
    at: start,
    link: { type: 'event', id },
  }));
};

/** The source's own links are deleted with the source. */
export async function copyContactLinks(
  context: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  const { db } = context;
  await db
    .insert(eventContacts)
    .select(
      db
        .select({
          workspaceId: eventContacts.workspaceId,
          eventId: eventContacts.eventId,
          role: eventContacts.role,
          contactId: sql`${targetContactId}::uuid`.as('contact_id'),
        })
        .from(eventContacts)
        .where(
          matchWorkspace(
            context,
            eventContacts,
            eq(eventContacts.contactId, sourceContactId),
          ),
        ),
    )
    .onConflictDoNothing();
}

export async function reassignMemberEvents(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  const { db, workspace } = context;
  await db
    .update(events)
    .set({ organizerId: workspace.ownerId })
    .where(matchWorkspace(context, events, eq(events.organizerId, userId)));
  await db
    .delete(eventMembers)
    .where(
      matchWorkspace(context, eventMembers, eq(eventMembers.userId, userId)),
    );
  await deleteCalendarFeed(context, userId);
}
