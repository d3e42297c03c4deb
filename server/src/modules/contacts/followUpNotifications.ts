import { getRecordPath } from '@worksprig/core/common';
import { getContactName } from '@worksprig/core/contacts';
import { and, eq, not } from 'drizzle-orm';
import * as z from 'zod';
import {
  runInTransaction,
  type Context,
  type WorkspaceContext,
} from '../../platform/context';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import { notifyUser } from '../notifications';
import { createWorkspaceContext } from '../workspaces';
import { getContact } from './readContacts';
import { followUps } from './tables';

const payloadSchema = z.object({
  workspaceId: z.string(),
  id: z.string(),
  dueAt: z.string(),
});

/** Does nothing when the follow-up was finished, rescheduled, deleted or already notified. */
async function notifyAssignee(
  context: Context,
  { workspaceId, id, dueAt }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const [followUp] = await context.db
    .update(followUps)
    .set({ isNotified: true })
    .where(
      and(
        eq(followUps.workspaceId, workspaceId),
        eq(followUps.id, id),
        eq(followUps.dueAt, dueAt),
        not(followUps.done),
        not(followUps.isNotified),
      ),
    )
    .returning();
  if (!followUp?.assigneeId) {
    return;
  }
  const workspaceContext = await createWorkspaceContext(context, workspaceId);
  const contact = await getContact(workspaceContext, {
    id: followUp.contactId,
  });
  await notifyUser(workspaceContext, {
    userId: followUp.assigneeId,
    kind: 'followUp',
    subjectId: contact.id,
    title: `Follow up with ${getContactName(contact)}`,
    body: followUp.note || 'This follow-up is due.',
    path: getRecordPath({ type: 'contact', id: contact.id }),
  });
}

export const notifyFollowUpJob = defineJob({
  name: 'follow_ups_notify',
  payload: payloadSchema,
  run: (context, payload) =>
    runInTransaction(context, transaction =>
      notifyAssignee(transaction, payload),
    ),
});

export function scheduleDueNotification(
  context: WorkspaceContext,
  { id, dueAt }: { id: string; dueAt: string },
): Promise<void> {
  const workspaceId = context.workspace.id;
  return enqueueJob(
    context,
    notifyFollowUpJob,
    { workspaceId, id, dueAt },
    { runAt: dueAt, key: `${workspaceId}:${id}` },
  );
}
