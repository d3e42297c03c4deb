import { isRunFinished } from '@worksprig/core/agent';
import { eq, isNull, lte } from 'drizzle-orm';
import {
  runInTransaction,
  type MemberContext,
  type WorkspaceContext,
} from '../../../platform/context';
import { matchWorkspace } from '../../../platform/database/queries';
import { defineScheduledJob, EVERY_MINUTE } from '../../../platform/jobs/job';
import { getInstant } from '../../../platform/time/clock';
import { createWorkspaceContext } from '../../workspaces';
import { getVisibleRun } from '../rows';
import { agentRuns, type RunRow } from '../tables';
import { lockRun, rejectRun } from './lifecycle';
import { presentRun } from './readRuns';

async function stopRun(
  context: WorkspaceContext,
  id: string,
  decidedById: string | null,
): Promise<RunRow> {
  const run = await lockRun(context, id);
  return isRunFinished(run) ? run : rejectRun(context, run, decidedById);
}

export async function cancelRun(
  context: MemberContext,
  { id }: { id: string },
) {
  await getVisibleRun(context, id);
  return presentRun(context, await stopRun(context, id, context.actor.userId));
}

/** A run acts with its user's rights, so it cannot outlive their membership. Without `userId`, every member's runs stop. */
export async function cancelMemberRuns(
  context: WorkspaceContext,
  userId?: string,
): Promise<void> {
  const runs = await context.db
    .select({ id: agentRuns.id })
    .from(agentRuns)
    .where(
      matchWorkspace(
        context,
        agentRuns,
        userId ? eq(agentRuns.userId, userId) : undefined,
        isNull(agentRuns.finishedAt),
      ),
    );
  for (const { id } of runs) {
    await stopRun(context, id, null);
  }
}

export const expireRunsJob = defineScheduledJob(
  'agent_expire_runs',
  EVERY_MINUTE,
  async context => {
    const overdueRuns = await context.db
      .select({ id: agentRuns.id, workspaceId: agentRuns.workspaceId })
      .from(agentRuns)
      .where(lte(agentRuns.deadlineAt, getInstant(context.clock)));
    for (const { id, workspaceId } of overdueRuns) {
      // `lockRun` fails a run that is past its deadline.
      await runInTransaction(
        await createWorkspaceContext(context, workspaceId),
        transaction => lockRun(transaction, id),
      );
    }
  },
);
