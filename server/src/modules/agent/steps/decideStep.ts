import type { ToolArguments } from '@worksprig/core/agent';
import {
  runInTransaction,
  type MemberContext,
} from '../../../platform/context';
import { ConflictError, ForbiddenError } from '../../../platform/errors';
import { parseInput } from '../../../platform/http/input';
import { getInstant } from '../../../platform/time/clock';
import { getStepRow, updateStepRow } from '../rows';
import { enqueueNextTurn } from '../runs/advanceJob';
import {
  createAgentContext,
  lockRun,
  rejectRun,
  resumeRun,
} from '../runs/lifecycle';
import type { StepRow } from '../tables';
import { getWriteTool } from '../tools/catalogue';
import { attemptStep, executeWrite } from './executeStep';
import { isProposalStale, reviseProposal } from './proposals';
import { getStep } from './readSteps';

async function lockStepAsApprover(context: MemberContext, id: string) {
  const { runId } = await getStepRow(context, id);
  if (!context.actor.canApproveAgent) {
    throw new ForbiddenError(
      'The owner hasn’t given you the right to approve the agent’s changes.',
    );
  }
  const run = await lockRun(context, runId);
  // Read again, because another decision may have committed before the lock was granted.
  return { run, step: await getStepRow(context, id) };
}

function createNotPendingError(): ConflictError {
  return new ConflictError(
    'step_not_pending',
    'This step is no longer waiting for approval.',
  );
}

/** Runs the step if it is pending at `revision` and its record is unchanged. Returns its new state. */
async function applyApproval(
  context: MemberContext,
  id: string,
  revision: number,
): Promise<StepRow> {
  const { run, step } = await lockStepAsApprover(context, id);
  if (step.status !== 'pending' || step.revision !== revision) {
    return step;
  }
  const approval = { decidedById: context.actor.userId, isAutoApproved: false };
  const attemptedStep = await attemptStep(
    await createAgentContext(context, run),
    step,
    async agentContext =>
      (await isProposalStale(agentContext, step))
        ? reviseProposal(agentContext, step)
        : executeWrite(agentContext, step, approval),
  );
  if (attemptedStep.status === 'pending') {
    return attemptedStep;
  }
  await enqueueNextTurn(context, await resumeRun(context, run));
  return attemptedStep.status === 'error'
    ? updateStepRow(context, id, {
        ...approval,
        decidedAt: getInstant(context.clock),
      })
    : attemptedStep;
}

/** Commits before it throws, so that a new revision outlives its 409. Approving twice returns the first outcome. */
export async function approveStep(
  context: MemberContext,
  { id, revision }: { id: string; revision: number },
) {
  const step = await runInTransaction(context, transaction =>
    applyApproval(transaction, id, revision),
  );
  if (step.revision !== revision) {
    throw new ConflictError(
      'stale_revision',
      'This has changed since you saw it. Check it again.',
      {
        current: await getStep(context, { id }),
      },
    );
  }
  if (step.status === 'rejected' || step.decidedAt === null) {
    throw createNotPendingError();
  }
  return getStep(context, { id });
}

export async function rejectStep(
  context: MemberContext,
  { id }: { id: string },
) {
  const { run, step } = await lockStepAsApprover(context, id);
  if (step.status === 'pending') {
    await rejectRun(context, run, context.actor.userId);
  } else if (step.status !== 'rejected') {
    throw createNotPendingError();
  }
  return getStep(context, { id });
}

export async function editStep(
  context: MemberContext,
  { id, args }: { id: string; args: ToolArguments },
) {
  const { run, step } = await lockStepAsApprover(context, id);
  if (step.status !== 'pending') {
    throw createNotPendingError();
  }
  await reviseProposal(await createAgentContext(context, run), {
    ...step,
    args: parseInput(getWriteTool(step.tool).operation.input, args),
    log: { originalArgs: step.args, ...step.log },
  });
  return getStep(context, { id });
}
