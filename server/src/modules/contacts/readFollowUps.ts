import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/contacts';
import { getContactName, type DuePeriod } from '@worksprig/core/contacts';
import { and, eq, getTableColumns, gte, lt } from 'drizzle-orm';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { addDays, getDayStart, getLocalDate } from '../../platform/time/zones';
import { contacts, followUps } from './tables';

function selectFollowUps(context: WorkspaceContext) {
  const { email, firstName, lastName } = contacts;
  return context.db
    .select({
      ...getTableColumns(followUps),
      contact: { email, firstName, lastName },
    })
    .from(followUps)
    .innerJoin(
      contacts,
      matchWorkspace(context, contacts, eq(contacts.id, followUps.contactId)),
    )
    .$dynamic();
}

function addContactName({
  contact,
  ...followUp
}: Awaited<ReturnType<typeof selectFollowUps>>[number]) {
  return { ...followUp, contactName: getContactName(contact) };
}

function buildDueCondition({ actor, clock }: MemberContext, period: DuePeriod) {
  const today = getLocalDate(clock.now(), actor.timeZone);
  const todayStart = getDayStart(today, actor.timeZone);
  const tomorrowStart = getDayStart(addDays(today, 1), actor.timeZone);
  return {
    overdue: lt(followUps.dueAt, todayStart),
    today: and(
      gte(followUps.dueAt, todayStart),
      lt(followUps.dueAt, tomorrowStart),
    ),
    later: gte(followUps.dueAt, tomorrowStart),
  }[period];
}

/** Earliest first, except that a list of finished follow-ups starts with the latest. */
export async function listFollowUps(
  context: MemberContext,
  input: ParsedInput<typeof operations.listFollowUps>,
) {
  const { contactId, assigneeId, due } = input;
  const done = input.done ?? (due ? false : undefined);
  const page = await queryPage(selectFollowUps(context), input, {
    where: matchWorkspace(
      context,
      followUps,
      contactId ? eq(followUps.contactId, contactId) : undefined,
      assigneeId ? eq(followUps.assigneeId, assigneeId) : undefined,
      done === undefined ? undefined : eq(followUps.done, done),
      due ? buildDueCondition(context, due) : undefined,
    ),
    orderBy: [followUps.dueAt, followUps.id],
    direction: done ? 'desc' : 'asc',
    getKey: row => [row.dueAt, row.id],
  });
  return { ...page, items: page.items.map(addContactName) };
}

export async function getFollowUp(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const rows = await selectFollowUps(context).where(
    matchRecord(context, followUps, id),
  );
  return addContactName(requireRow(rows, 'follow-up'));
}
