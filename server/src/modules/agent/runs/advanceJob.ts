import { isRunActive } from '@worksprig/core/agent';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  runInTransaction,
  type Context,
  type MemberContext,
} from '../../../platform/context';
import { ConflictError, ProblemError } from '../../../platform/errors';
import { defineJob, enqueueJob, type Job } from '../../../platform/jobs/job';
import { callMeteredModel } from '../../credits';
import { createWorkspaceContext } from '../../workspaces';
import { buildFailure, MAX_CALL_CREDITS, MAX_RUN_CREDITS } from '../limits';
import { buildModelRequest } from '../model/buildRequest';
import { updateRunRow } from '../rows';
import { agentRuns, type RunRow } from '../tables';
import { createAgentContext, failRun, lockRun } from './lifecycle';
import { saveReply } from './saveReply';
import { startQueuedCalls } from './startQueuedCalls';

const payloadSchema = z.object({ workspaceId: z.string(), runId: z.string() });

export function enqueueNextTurn(
  context: Context,
  { workspaceId, id }: RunRow,
): Promise<void> {
  return enqueueJob(context, advanceRunJob, { workspaceId, runId: id });
}

/** Runs the queued calls. The caller takes over the credit hold of a run that is still active. */
async function prepareTurn(
  context: MemberContext,
  runId: string,
): Promise<RunRow> {
  const run = await startQueuedCalls(context, await lockRun(context, runId));
  if (
    isRunActive(run) &&
    run.creditsUsed + MAX_CALL_CREDITS > MAX_RUN_CREDITS
  ) {
    return failRun(context, run, buildFailure('credit_limit'));
  }
  if (run.creditHold) {
    await updateRunRow(context, runId, { creditHold: null });
  }
  return run;
}

async function takeTurn(
  context: MemberContext,
  runId: string,
  signal: AbortSignal,
): Promise<void> {
  const run = await runInTransaction(context, transaction =>
    prepareTurn(transaction, runId),
  );
  if (!isRunActive(run)) {
    return;
  }
  const request = await buildModelRequest(context, run);
  await callMeteredModel(
    context,
    {
      ...request,
      signal,
      hold: run.creditHold ?? undefined,
      reason: 'agent',
      description: 'Agent task',
    },
    async (transaction, reply) => {
      const currentRun = await lockRun(transaction, runId);
      // Throwing discards the reply together with its charge.
      if (!isRunActive(currentRun) || currentRun.turnCount !== run.turnCount) {
        throw new ConflictError(
          'stale_turn',
          'The task moved on during the model call.',
        );
      }
      if (isRunActive(await saveReply(transaction, currentRun, reply))) {
        await enqueueNextTurn(transaction, run);
      }
    },
  );
}

/** Does nothing if the run has ended, or another worker has taken the turn. */
async function recordFailure(
  context: Context,
  run: RunRow,
  error: unknown,
): Promise<void> {
  const { code, detail } =
    error instanceof ProblemError
      ? error.problem
      : buildFailure('internal_error');
  await runInTransaction(
    await createWorkspaceContext(context, run.workspaceId),
    async transaction => {
      const currentRun = await lockRun(transaction, run.id);
      if (isRunActive(currentRun) && currentRun.turnCount === run.turnCount) {
        await failRun(transaction, currentRun, { code, detail });
      }
    },
  );
}

/** One turn of a run: its queued calls, then one model call. Each turn enqueues the next. */
export const advanceRunJob: Job<z.infer<typeof payloadSchema>> = defineJob({
  name: 'agent_advance_run',
  payload: payloadSchema,
  maxAttempts: 3,
  async run(context, { workspaceId, runId }) {
    const [run] = await context.db
      .select()
      .from(agentRuns)
      .where(
        and(eq(agentRuns.workspaceId, workspaceId), eq(agentRuns.id, runId)),
      );
    if (!run || !isRunActive(run)) {
      return;
    }
    try {
      await takeTurn(
        await createAgentContext(context, run),
        runId,
        context.signal,
      );
    } catch (error) {
      if (context.signal.aborted) {
        await enqueueNextTurn(context, run);
        return;
      }
      const isPermanent =
        error instanceof ProblemError && error.problem.status < 500;
      if (isPermanent || context.isLastAttempt) {
        await recordFailure(context, run, error);
      }
      if (!isPermanent) {
        throw error;
      }
    }
  },
});
