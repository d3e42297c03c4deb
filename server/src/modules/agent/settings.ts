import { eq } from 'drizzle-orm';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { isModelConfigured } from '../../platform/model/client';
import { findCurrentRun } from './runs/readRuns';
import { agentAutoApprovals } from './tables';

export async function isAutoApproveEnabled(
  context: WorkspaceContext,
): Promise<boolean> {
  const isByOwner = eq(agentAutoApprovals.userId, context.workspace.ownerId);
  return (
    (await context.db.$count(
      agentAutoApprovals,
      matchWorkspace(context, agentAutoApprovals, isByOwner),
    )) > 0
  );
}

export async function updateSettings(
  context: MemberContext,
  settings: { autoApprove: boolean },
) {
  const { db, workspace, actor } = context;
  if (settings.autoApprove) {
    await db
      .insert(agentAutoApprovals)
      .values({ workspaceId: workspace.id, userId: actor.userId })
      .onConflictDoUpdate({
        target: agentAutoApprovals.workspaceId,
        set: { userId: actor.userId },
      });
  } else {
    await db
      .delete(agentAutoApprovals)
      .where(matchWorkspace(context, agentAutoApprovals));
  }
  return settings;
}

export async function getAgent(context: MemberContext) {
  return {
    isAvailable: isModelConfigured(context.settings),
    autoApprove: await isAutoApproveEnabled(context),
    currentRunId: (await findCurrentRun(context))?.id ?? null,
  };
}
