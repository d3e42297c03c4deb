import { isRunActive } from '@worksprig/core/agent';
import type { MemberContext } from '../../../platform/context';
import { lockCalendar } from '../../calendar';
import { buildRecordValues } from '../../workspaces';
import { scheduleApprovalNotice } from '../approvals';
import { buildFailure, MAX_STEP_COUNT } from '../limits';
import { insertStepRow, listStepRows, updateRunRow } from '../rows';
import { isAutoApproveEnabled } from '../settings';
import { attemptStep, executeRead, executeWrite } from '../steps/executeStep';
import { saveProposal } from '../steps/proposals';
import type { RunRow, StepRow, ValidCall } from '../tables';
import {
  findToolOperation,
  getShortSummary,
  getToolKind,
  getWriteTool,
} from '../tools/catalogue';
import { failRun, pauseRun } from './lifecycle';

/** Saves the card of a write, and runs it only if the owner's standing approval covers it. */
async function proposeWrite(
  context: MemberContext,
  run: RunRow,
  step: StepRow,
): Promise<StepRow> {
  const tool = getWriteTool(step.tool);
  const proposal = await tool.propose(context, step.args);
  const pendingStep = await saveProposal(context, step, proposal);
  const isAutoApproved =
    tool.operation.effect === 'write' &&
    proposal.canAutoApprove &&
    !run.hasReadGuestText &&
    (await isAutoApproveEnabled(context));
  if (!isAutoApproved) {
    return pendingStep;
  }
  // One transaction runs several writes, and the calendar lock must precede the address lock.
  await lockCalendar(context);
  return executeWrite(context, pendingStep, {
    decidedById: context.workspace.ownerId,
    isAutoApproved,
  });
}

async function startCall(
  context: MemberContext,
  run: RunRow,
  call: ValidCall,
  stepIndex: number,
): Promise<RunRow> {
  const operation = findToolOperation(context, call.tool);
  if (!operation) {
    return failRun(context, run, buildFailure('invalid_tool_call'));
  }
  const outlineItem = run.plan.outline.find(item => item.tool === call.tool);
  const newStep = await insertStepRow(context, {
    ...buildRecordValues(context),
    ...call,
    runId: run.id,
    stepIndex,
    kind: getToolKind(context, call.tool),
    status: 'pending',
    log: {
      title: outlineItem?.title ?? getShortSummary(operation),
      summary: '',
      links: [],
      preview: null,
      undoReport: null,
    },
  });
  const step = await attemptStep(context, newStep, savepoint =>
    newStep.kind === 'read'
      ? executeRead(savepoint, newStep, operation)
      : proposeWrite(savepoint, run, newStep),
  );
  const updatedRun = await updateRunRow(context, run.id, {
    plan: {
      ...run.plan,
      outline: run.plan.outline.filter(item => item !== outlineItem),
      queuedCalls: run.plan.queuedCalls.slice(1),
    },
  });
  if (step.status !== 'pending') {
    return updatedRun;
  }
  await scheduleApprovalNotice(context, step);
  return pauseRun(context, updatedRun);
}

/** Turns queued calls into steps, in order, until one waits for approval. `lockedRun` must be locked. */
export async function startQueuedCalls(
  context: MemberContext,
  lockedRun: RunRow,
): Promise<RunRow> {
  let run = lockedRun;
  let stepCount = (await listStepRows(context, run.id)).length;
  for (const call of lockedRun.plan.queuedCalls) {
    if (!isRunActive(run)) {
      break;
    }
    if (stepCount >= MAX_STEP_COUNT) {
      return failRun(context, run, buildFailure('step_limit'));
    }
    run = await startCall(context, run, call, stepCount);
    stepCount++;
  }
  return run;
}
