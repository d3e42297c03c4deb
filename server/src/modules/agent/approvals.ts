import { getUserName } from '@worksprig/core/accounts';
import type { PendingApprovals } from '@worksprig/core/agent';
import { getRecordPath } from '@worksprig/core/common';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import {
  runInTransaction,
  type Context,
  type MemberContext,
  type WorkspaceContext,
} from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import { getInstant, MINUTE_MS } from '../../platform/time/clock';
import { users } from '../accounts';
import { notifyUser } from '../notifications';
import { createWorkspaceContext, memberships } from '../workspaces';
import { HAS_READ_AGREEMENTS, matchVisibleRuns } from './rows';
import { agentRuns, agentSteps, type StepRow } from './tables';
import { getShortSummary, getWriteTool } from './tools/catalogue';

const MAX_LISTED_APPROVAL_COUNT = 20;
const SELF_APPROVAL_DELAY_MS = MINUTE_MS;

function listApprovers(context: WorkspaceContext) {
  return context.db
    .select({ id: users.id, name: users.name, email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      matchWorkspace(
        context,
        memberships,
        eq(memberships.canApproveAgent, true),
      ),
    )
    .orderBy(memberships.createdAt);
}

function listPendingSteps({ db }: Context, condition: SQL | undefined) {
  return db
    .select({
      id: agentSteps.id,
      runId: agentSteps.runId,
      tool: agentSteps.tool,
      title: sql<string>`${agentSteps.log} ->> 'summary'`,
      createdAt: agentSteps.createdAt,
      requester: { id: users.id, name: users.name, email: users.email },
      hasReadAgreements: sql<boolean>`${HAS_READ_AGREEMENTS}`,
      totalCount: sql`count(*) over ()`.mapWith(Number),
    })
    .from(agentSteps)
    .innerJoin(
      agentRuns,
      and(
        eq(agentRuns.workspaceId, agentSteps.workspaceId),
        eq(agentRuns.id, agentSteps.runId),
      ),
    )
    .innerJoin(users, eq(users.id, agentRuns.userId))
    .where(and(eq(agentSteps.status, 'pending'), condition))
    .orderBy(desc(agentSteps.createdAt))
    .limit(MAX_LISTED_APPROVAL_COUNT);
}

/** The waiting cards of the runs that the actor may see. */
export async function listPendingApprovals(
  context: MemberContext,
): Promise<PendingApprovals> {
  const steps = await listPendingSteps(context, matchVisibleRuns(context));
  const approvers = context.actor.canApproveAgent
    ? []
    : await listApprovers(context);
  return {
    count: steps[0]?.totalCount ?? 0,
    items: steps.map(({ id, runId, title, createdAt, requester }) => ({
      id,
      runId,
      title,
      createdAt,
      requesterName: getUserName(requester),
    })),
    approverNames: approvers.map(getUserName),
  };
}

export const notifyApproversJob = defineJob({
  name: 'agent_notify_approvers',
  payload: z.object({ workspaceId: z.string(), stepId: z.string() }),
  async run(context, { workspaceId, stepId }) {
    const [step] = await listPendingSteps(
      context,
      and(eq(agentSteps.workspaceId, workspaceId), eq(agentSteps.id, stepId)),
    );
    if (!step) {
      return;
    }
    // The card's own title can name a contact, so the notice gives only the kind of action.
    const action = getShortSummary(getWriteTool(step.tool).operation);
    await runInTransaction(
      await createWorkspaceContext(context, workspaceId),
      async transaction => {
        const readerIds = [transaction.workspace.ownerId, step.requester.id];
        const approvers = (await listApprovers(transaction)).filter(
          ({ id }) => !step.hasReadAgreements || readerIds.includes(id),
        );
        for (const approver of approvers) {
          await notifyUser(transaction, {
            userId: approver.id,
            kind: 'approval',
            subjectId: step.requester.id,
            title: 'The agent needs your approval',
            body: `${action}. Asked by ${getUserName(step.requester)}.`,
            path: getRecordPath({ type: 'agentRun', id: step.runId }),
          });
        }
      },
    );
  },
});

/** A requester who may approve is probably looking at the card, so the notice waits for their answer. */
export function scheduleApprovalNotice(
  context: MemberContext,
  { workspaceId, id }: StepRow,
): Promise<void> {
  const delayMs = context.actor.canApproveAgent ? SELF_APPROVAL_DELAY_MS : 0;
  return enqueueJob(
    context,
    notifyApproversJob,
    { workspaceId, stepId: id },
    { runAt: getInstant(context.clock, delayMs) },
  );
}
