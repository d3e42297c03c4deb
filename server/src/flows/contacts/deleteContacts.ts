import type { ContactSelection } from '@worksprig/core/contacts';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { bookings, cancelUpcomingBookings } from '../../modules/booking';
import {
  eventContacts,
  events,
  lockCalendar,
  saveEventRow,
} from '../../modules/calendar';
import {
  buildSelectionCondition,
  contacts,
  lockAddresses,
} from '../../modules/contacts';
import { notifications } from '../../modules/notifications';
import type { WorkspaceContext } from '../../platform/context';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
} from '../../platform/database/queries';
import { createRedactor, type Identity } from '../../platform/erasure/mentions';
import { NotFoundError } from '../../platform/errors';
import { enqueueMentionErasure } from '../deletion/eraseMentions';
import { pendingErasures } from '../deletion/tables';
import { insertPendingErasures } from './contactIdentities';

/** Call it before the contacts are deleted, while their links still identify the events. */
async function redactLinkedEvents(context: WorkspaceContext): Promise<void> {
  const { db } = context;
  const { subjectId, name, email, phone } = pendingErasures;
  const links = await db
    .select({
      eventId: eventContacts.eventId,
      identities: sql<Identity[]>`json_agg(json_build_object(
        'subjectId', ${subjectId}, 'name', ${name}, 'email', ${email}, 'phone', ${phone}))`,
    })
    .from(pendingErasures)
    .innerJoin(
      eventContacts,
      matchWorkspace(
        context,
        eventContacts,
        eq(eventContacts.contactId, subjectId),
      ),
    )
    .where(matchWorkspace(context, pendingErasures))
    .groupBy(eventContacts.eventId);
  const identitiesByEventId = new Map(
    links.map(link => [link.eventId, link.identities]),
  );
  const linkedEvents = await db
    .select()
    .from(events)
    .where(
      matchWorkspace(
        context,
        events,
        matchIds(events.id, [...identitiesByEventId.keys()]),
      ),
    )
    .for('no key update');
  for (const event of linkedEvents) {
    const redact = createRedactor(identitiesByEventId.get(event.id) ?? []);
    if (
      [event.title, event.place, event.notes].some(
        text => redact(text) !== text,
      )
    ) {
      await saveEventRow(context, {
        ...event,
        title: redact(event.title),
        place: redact(event.place),
        notes: redact(event.notes),
      });
    }
  }
}

/** The only code that deletes contacts. Rows that reference them cascade, and a job erases what quotes them. */
async function deleteMatchingContacts(
  context: WorkspaceContext,
  condition: SQL,
): Promise<number> {
  const { db, workspace } = context;
  await lockCalendar(context);
  await lockAddresses(context);
  await insertPendingErasures(context, condition);
  await redactLinkedEvents(context);
  const contactIds = db
    .select({ id: contacts.id })
    .from(contacts)
    .where(condition);
  await cancelUpcomingBookings(
    context,
    inArray(bookings.contactId, contactIds),
  );
  await db
    .delete(notifications)
    .where(
      matchWorkspace(
        context,
        notifications,
        inArray(notifications.subjectId, contactIds),
      ),
    );
  const { rowCount } = await db.delete(contacts).where(condition);
  await enqueueMentionErasure(context, workspace.id);
  return rowCount ?? 0;
}

export async function deleteContact(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  if (
    (await deleteMatchingContacts(
      context,
      matchRecord(context, contacts, id),
    )) === 0
  ) {
    throw new NotFoundError('contact');
  }
  return { id };
}

export async function deleteSelectedContacts(
  context: WorkspaceContext,
  { select }: { select: ContactSelection },
) {
  const condition = await buildSelectionCondition(context, select);
  return { deleted: await deleteMatchingContacts(context, condition) };
}
