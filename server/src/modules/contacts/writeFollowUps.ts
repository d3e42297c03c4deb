import { dateSchema, type ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/contacts';
import { DEFAULT_DUE_HOUR } from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import type { Actor, WorkspaceContext } from '../../platform/context';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { formatInstant } from '../../platform/time/clock';
import { resolveLocalTime } from '../../platform/time/zones';
import { buildRecordValues, getMember } from '../workspaces';
import { scheduleDueNotification } from './followUpNotifications';
import { getContact } from './readContacts';
import { getFollowUp } from './readFollowUps';
import { followUps } from './tables';

/** A guest's request, such as a site enquiry, has no actor. */
type FollowUpContext = WorkspaceContext & { actor?: Actor };

function resolveDueAt(
  { actor, workspace }: FollowUpContext,
  dateOrInstant: string,
): string {
  const { timeZone } = actor ?? workspace;
  return dateSchema.safeParse(dateOrInstant).success
    ? formatInstant(
        resolveLocalTime(dateOrInstant, DEFAULT_DUE_HOUR * 60, timeZone),
      )
    : dateOrInstant;
}

/** The default assignee is the actor, or the owner when there is no actor. */
export async function createFollowUp(
  context: FollowUpContext,
  input: ParsedInput<typeof operations.createFollowUp>,
) {
  const { actor, db, workspace } = context;
  const assigneeId = input.assigneeId ?? actor?.userId ?? workspace.ownerId;
  await getContact(context, { id: input.contactId });
  await getMember(context, assigneeId);
  const rows = await db
    .insert(followUps)
    .values({
      ...input,
      ...buildRecordValues(context),
      assigneeId,
      dueAt: resolveDueAt(context, input.dueAt),
    })
    .returning();
  const followUp = requireRow(rows, 'follow-up');
  await scheduleDueNotification(context, followUp);
  return getFollowUp(context, followUp);
}

export async function updateFollowUp(
  context: FollowUpContext,
  { id, ...changes }: ParsedInput<typeof operations.updateFollowUp>,
) {
  const { db } = context;
  const condition = matchRecord(context, followUps, id);
  const previous = requireRow(
    await db.select().from(followUps).where(condition).for('update'),
    'follow-up',
  );
  if (changes.assigneeId) {
    await getMember(context, changes.assigneeId);
  }
  const dueAt = resolveDueAt(context, changes.dueAt ?? previous.dueAt);
  const assigneeId = changes.assigneeId ?? previous.assigneeId;
  const isNotified =
    previous.isNotified &&
    dueAt === previous.dueAt &&
    assigneeId === previous.assigneeId;
  await db
    .update(followUps)
    .set({ ...changes, dueAt, isNotified })
    .where(condition);
  await scheduleDueNotification(context, { id, dueAt });
  return getFollowUp(context, { id });
}

export async function deleteFollowUp(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .delete(followUps)
      .where(matchRecord(context, followUps, id))
      .returning(),
    'follow-up',
  );
}

export async function reassignFollowUps(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db
    .update(followUps)
    .set({ assigneeId: context.workspace.ownerId })
    .where(
      matchWorkspace(context, followUps, eq(followUps.assigneeId, userId)),
    );
}
