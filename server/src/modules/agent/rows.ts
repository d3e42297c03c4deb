import {
  asc,
  desc,
  eq,
  getTableColumns,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { agentRuns, agentSteps, type RunRow, type StepRow } from './tables';

const { contactIds, undoState, ...stepColumns } = getTableColumns(agentSteps);

/** Matches a run whose conversation has read agreements, which not every member may see. */
export const HAS_READ_AGREEMENTS: SQL = sql`exists (
  select from ${agentRuns} as related_run
  join ${agentSteps} as step on step.workspace_id = related_run.workspace_id and step.run_id = related_run.id
  where related_run.workspace_id = ${agentRuns.workspaceId}
    and related_run.conversation_id = ${agentRuns.conversationId}
    and step.tool in ('agreements_list', 'agreements_get', 'contacts_timeline'))`;

/** The owner sees every run. A member sees their own and, with the right to approve, those that read no agreement. */
export function matchVisibleRuns(
  context: MemberContext,
  ...conditions: SQL[]
): SQL {
  const { role, canApproveAgent, caller, userId } = context.actor;
  const isVisibleToMember = or(
    eq(agentRuns.userId, userId),
    canApproveAgent ? not(HAS_READ_AGREEMENTS) : undefined,
  );
  return matchWorkspace(
    context,
    agentRuns,
    role === 'owner' ? undefined : isVisibleToMember,
    // A key has no part in approvals, so it reaches only its creator's runs.
    caller === 'key' ? eq(agentRuns.userId, userId) : undefined,
    ...conditions,
  );
}

export async function getVisibleRun(
  context: MemberContext,
  id: string,
): Promise<RunRow> {
  const rows = await context.db
    .select()
    .from(agentRuns)
    .where(matchVisibleRuns(context, eq(agentRuns.id, id)));
  return requireRow(rows, 'task');
}

export async function updateRunRow(
  context: WorkspaceContext,
  id: string,
  changes: Partial<RunRow>,
): Promise<RunRow> {
  const rows = await context.db
    .update(agentRuns)
    .set(changes)
    .where(matchRecord(context, agentRuns, id))
    .returning();
  return requireRow(rows, 'task');
}

/** The last `limit` runs that precede `run` in its conversation, oldest first. */
export async function listEarlierRuns(
  context: WorkspaceContext,
  run: RunRow,
  limit: number,
): Promise<RunRow[]> {
  const rows = await context.db
    .select()
    .from(agentRuns)
    .where(
      matchWorkspace(
        context,
        agentRuns,
        eq(agentRuns.conversationId, run.conversationId),
        sql`(${agentRuns.createdAt}, ${agentRuns.id}) < (${run.createdAt}, ${run.id})`,
      ),
    )
    .orderBy(desc(agentRuns.createdAt), desc(agentRuns.id))
    .limit(limit);
  return rows.reverse();
}

export function listStepRows(
  context: WorkspaceContext,
  runId: string,
): Promise<StepRow[]> {
  return context.db
    .select(stepColumns)
    .from(agentSteps)
    .where(matchWorkspace(context, agentSteps, eq(agentSteps.runId, runId)))
    .orderBy(asc(agentSteps.stepIndex));
}

export async function getStepRow(
  context: WorkspaceContext,
  id: string,
): Promise<StepRow> {
  const rows = await context.db
    .select(stepColumns)
    .from(agentSteps)
    .where(matchRecord(context, agentSteps, id));
  return requireRow(rows, 'step');
}

export async function getVisibleStep(
  context: MemberContext,
  id: string,
): Promise<StepRow> {
  const step = await getStepRow(context, id);
  await getVisibleRun(context, step.runId);
  return step;
}

/** The columns that `StepRow` omits. */
export async function getStepState(context: WorkspaceContext, id: string) {
  const rows = await context.db
    .select({ contactIds, undoState })
    .from(agentSteps)
    .where(matchRecord(context, agentSteps, id));
  return requireRow(rows, 'step');
}

export async function insertStepRow(
  context: WorkspaceContext,
  values: typeof agentSteps.$inferInsert,
): Promise<StepRow> {
  return requireRow(
    await context.db.insert(agentSteps).values(values).returning(stepColumns),
    'step',
  );
}

export async function updateStepRow(
  context: WorkspaceContext,
  id: string,
  changes: Partial<typeof agentSteps.$inferSelect>,
): Promise<StepRow> {
  const rows = await context.db
    .update(agentSteps)
    .set(changes)
    .where(matchRecord(context, agentSteps, id))
    .returning(stepColumns);
  return requireRow(rows, 'step');
}
