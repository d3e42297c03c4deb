import {
  MAX_LISTED_CONTACT_COUNT,
  type EventFields,
} from '@worksprig/core/calendar';
import { getContactName } from '@worksprig/core/contacts';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  mapConstraintError,
  matchIds,
  matchWorkspace,
} from '../../platform/database/queries';
import { NotFoundError } from '../../platform/errors';
import { contacts } from '../contacts';
import { memberships } from '../workspaces';
import { eventContacts, eventMembers, events } from './tables';

export type Participants = Pick<EventFields, 'attendeeIds' | 'contactId'>;

type ContactRole = typeof eventContacts.$inferSelect.role;

/** Matches the events that `userId` organises or attends. */
export function matchMemberEvents(userId: string | Placeholder): SQL {
  return sql`(${events.organizerId} = ${userId} or exists (
    select from ${eventMembers}
    where ${eventMembers.workspaceId} = ${events.workspaceId}
      and ${eventMembers.eventId} = ${events.id} and ${eventMembers.userId} = ${userId}))`;
}

export async function addEventContacts(
  { db, workspace }: WorkspaceContext,
  eventId: string,
  role: ContactRole,
  contactIds: string[],
): Promise<void> {
  await db
    .insert(eventContacts)
    .select(
      sql`select ${workspace.id}::uuid, ${eventId}::uuid, ${role}, unnest(${sql.param(contactIds)}::uuid[])`,
    )
    .onConflictDoNothing()
    .catch(
      mapConstraintError(
        'event_contacts_contact',
        () => new NotFoundError('member or contact'),
      ),
    );
}

export async function removeEventContact(
  context: WorkspaceContext,
  eventId: string,
  contactId: string,
): Promise<void> {
  await context.db
    .delete(eventContacts)
    .where(
      matchWorkspace(
        context,
        eventContacts,
        eq(eventContacts.eventId, eventId),
        eq(eventContacts.contactId, contactId),
      ),
    );
}

async function replaceContacts(
  context: WorkspaceContext,
  eventId: string,
  role: ContactRole,
  contactIds: string[],
): Promise<void> {
  await context.db
    .delete(eventContacts)
    .where(
      matchWorkspace(
        context,
        eventContacts,
        eq(eventContacts.eventId, eventId),
        eq(eventContacts.role, role),
      ),
    );
  await addEventContacts(context, eventId, role, contactIds);
}

async function replaceAttendees(
  context: WorkspaceContext,
  eventId: string,
  attendeeIds: string[],
): Promise<void> {
  const { db } = context;
  const members = await db
    .select({
      workspaceId: memberships.workspaceId,
      userId: memberships.userId,
    })
    .from(memberships)
    .where(
      matchWorkspace(
        context,
        memberships,
        matchIds(memberships.userId, attendeeIds),
      ),
    );
  await db
    .delete(eventMembers)
    .where(
      matchWorkspace(context, eventMembers, eq(eventMembers.eventId, eventId)),
    );
  if (members.length > 0) {
    await db
      .insert(eventMembers)
      .values(members.map(member => ({ ...member, eventId })));
  }
  const memberIds = new Set(members.map(member => member.userId));
  await replaceContacts(
    context,
    eventId,
    'attendee',
    attendeeIds.filter(id => !memberIds.has(id)),
  );
}

/** An undefined field is left as it is. */
export async function setParticipants(
  context: WorkspaceContext,
  eventId: string,
  { attendeeIds, contactId }: Partial<Participants>,
): Promise<void> {
  if (attendeeIds) {
    await replaceAttendees(context, eventId, attendeeIds);
  }
  if (contactId !== undefined) {
    await replaceContacts(
      context,
      eventId,
      'subject',
      contactId ? [contactId] : [],
    );
  }
}

function listMemberLinks(context: WorkspaceContext, eventIds: string[]) {
  return context.db
    .select()
    .from(eventMembers)
    .where(
      matchWorkspace(
        context,
        eventMembers,
        matchIds(eventMembers.eventId, eventIds),
      ),
    )
    .orderBy(eventMembers.userId);
}

export async function getParticipants(
  context: WorkspaceContext,
  eventId: string,
) {
  const memberLinks = await listMemberLinks(context, [eventId]);
  const linkedContacts = await context.db
    .select({
      role: eventContacts.role,
      id: contacts.id,
      email: contacts.email,
      firstName: contacts.firstName,
      lastName: contacts.lastName,
    })
    .from(eventContacts)
    .innerJoin(
      contacts,
      and(
        eq(contacts.workspaceId, eventContacts.workspaceId),
        eq(contacts.id, eventContacts.contactId),
      ),
    )
    .where(
      matchWorkspace(
        context,
        eventContacts,
        eq(eventContacts.eventId, eventId),
      ),
    )
    .orderBy(contacts.firstName, contacts.lastName, contacts.id);
  const memberIds = memberLinks.map(link => link.userId);
  const contactIds = linkedContacts
    .filter(({ role }) => role === 'attendee')
    .map(({ id }) => id);
  const namesById = new Map(
    linkedContacts.map(contact => [contact.id, getContactName(contact)]),
  );
  return {
    memberIds,
    attendeeIds: [...memberIds, ...contactIds],
    contactCount: contactIds.length,
    contactId:
      linkedContacts.find(({ role }) => role === 'subject')?.id ?? null,
    contacts: Array.from(namesById, ([id, name]) => ({ id, name })),
  };
}

/** Adds the participant fields of a list item, without reading the ids of a large audience. */
export async function attachParticipantSummaries<Item extends { id: string }>(
  context: WorkspaceContext,
  items: Item[],
) {
  const eventIds = items.map(item => item.id);
  const memberLinks = await listMemberLinks(context, eventIds);
  const contactGroups = await context.db
    .select({
      eventId: eventContacts.eventId,
      role: eventContacts.role,
      count: sql<number>`count(*)::int`,
      firstIds: sql<
        string[]
      >`(array_agg(${eventContacts.contactId}))[1:${MAX_LISTED_CONTACT_COUNT}]`,
    })
    .from(eventContacts)
    .where(
      matchWorkspace(
        context,
        eventContacts,
        matchIds(eventContacts.eventId, eventIds),
      ),
    )
    .groupBy(eventContacts.eventId, eventContacts.role);

  return items.map(item => {
    const findGroup = (role: ContactRole) =>
      contactGroups.find(
        group => group.eventId === item.id && group.role === role,
      );
    const { count = 0, firstIds = [] } = findGroup('attendee') ?? {};
    const memberIds = memberLinks
      .filter(link => link.eventId === item.id)
      .map(link => link.userId);
    return {
      ...item,
      attendeeIds:
        count > MAX_LISTED_CONTACT_COUNT
          ? undefined
          : [...memberIds, ...firstIds],
      contactCount: count,
      contactId: findGroup('subject')?.firstIds[0] ?? null,
    };
  });
}
