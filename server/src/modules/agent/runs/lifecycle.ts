import { isRunActive, type RunFailure } from '@worksprig/core/agent';
import { eq } from 'drizzle-orm';
import type {
  Context,
  MemberContext,
  WorkspaceContext,
} from '../../../platform/context';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../../platform/database/queries';
import { getInstant } from '../../../platform/time/clock';
import { getUser } from '../../accounts';
import { releaseHold } from '../../credits';
import { createMemberContext } from '../../workspaces';
import { APPROVAL_TIMEOUT_MS, buildFailure } from '../limits';
import { updateRunRow } from '../rows';
import { agentRuns, agentSteps, type RunRow } from '../tables';

// Every function that changes a run needs a transaction that holds its lock.

/** The agent acts with the current rights of the user who gave the task. */
export async function createAgentContext(
  context: Context,
  run: RunRow,
): Promise<MemberContext> {
  const { timeZone } = await getUser(context, run.userId);
  // The request of an approver is dropped, so that their IP is never recorded as that user's.
  return createMemberContext(
    {
      ...context,
      http: undefined,
      actor: { userId: run.userId, timeZone, caller: 'agent' },
    },
    run.workspaceId,
  );
}

async function finishRun(
  context: WorkspaceContext,
  run: RunRow,
  outcome: Partial<RunRow>,
): Promise<RunRow> {
  if (run.creditHold) {
    await releaseHold(context, run.creditHold);
  }
  return updateRunRow(context, run.id, {
    ...outcome,
    plan: {
      outline: outcome.status === 'done' ? [] : run.plan.outline,
      queuedCalls: [],
      invalidCalls: [],
    },
    creditHold: null,
    deadlineAt: null,
    finishedAt: getInstant(context.clock),
  });
}

async function rejectPendingStep(
  context: WorkspaceContext,
  run: RunRow,
  decidedById: string | null,
): Promise<void> {
  await context.db
    .update(agentSteps)
    .set({
      status: 'rejected',
      decidedById,
      decidedAt: getInstant(context.clock),
    })
    .where(
      matchWorkspace(
        context,
        agentSteps,
        eq(agentSteps.runId, run.id),
        eq(agentSteps.status, 'pending'),
      ),
    );
}

export function completeRun(
  context: WorkspaceContext,
  run: RunRow,
  reply: string,
): Promise<RunRow> {
  return finishRun(context, run, { status: 'done', reply });
}

export async function failRun(
  context: WorkspaceContext,
  run: RunRow,
  failure: RunFailure,
): Promise<RunRow> {
  await rejectPendingStep(context, run, null);
  return finishRun(context, run, { status: 'failed', failure });
}

export async function rejectRun(
  context: WorkspaceContext,
  run: RunRow,
  decidedById: string | null,
): Promise<RunRow> {
  await rejectPendingStep(context, run, decidedById);
  return finishRun(context, run, { status: 'rejected' });
}

/** Stops the run's timeout while a person decides. */
export function pauseRun(
  context: WorkspaceContext,
  run: RunRow,
): Promise<RunRow> {
  const { clock } = context;
  return updateRunRow(context, run.id, {
    status: 'awaiting_approval',
    remainingMs: Math.round(
      Date.parse(run.deadlineAt ?? getInstant(clock)) - clock.now(),
    ),
    deadlineAt: getInstant(clock, APPROVAL_TIMEOUT_MS),
  });
}

export function resumeRun(
  context: WorkspaceContext,
  run: RunRow,
): Promise<RunRow> {
  return updateRunRow(context, run.id, {
    status: 'running',
    deadlineAt: getInstant(context.clock, run.remainingMs),
  });
}

/** Locks a run and its steps until the transaction ends, and fails it if its deadline has passed. */
export async function lockRun(
  context: WorkspaceContext,
  id: string,
): Promise<RunRow> {
  const rows = await context.db
    .select()
    .from(agentRuns)
    .where(matchRecord(context, agentRuns, id))
    .for('no key update');
  const run = requireRow(rows, 'task');
  if (run.deadlineAt && run.deadlineAt <= getInstant(context.clock)) {
    return failRun(
      context,
      run,
      buildFailure(isRunActive(run) ? 'run_timeout' : 'approval_expired'),
    );
  }
  return run;
}
