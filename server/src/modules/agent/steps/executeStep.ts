import type { Operation } from '@worksprig/core/common';
import { countContacts, listContacts } from '@worksprig/core/contacts';
import {
  runInTransaction,
  type MemberContext,
} from '../../../platform/context';
import { convertToProblemError } from '../../../platform/http/errorHandler';
import { runOperation } from '../../../platform/http/execute';
import { getInstant } from '../../../platform/time/clock';
import { updateRunRow, updateStepRow } from '../rows';
import type { StepRow } from '../tables';
import { getWriteTool } from '../tools/catalogue';
import { containsGuestText } from '../tools/guestText';
import { listOutputLinks } from '../tools/records';
import {
  buildReadResult,
  buildWriteResult,
  describeReadOutput,
  describeWriteOutput,
} from '../tools/results';
import { getFrozenInput } from './proposals';

// Any other failure, such as a short balance or a rate limit, can pass, so the step is left as it was.
const PERMANENT_STATUSES = [403, 404, 409, 413, 422];

/** Runs `work` in a savepoint. A permanent refusal becomes the step's error, which the model then reads. */
export async function attemptStep(
  context: MemberContext,
  step: StepRow,
  work: (savepoint: MemberContext) => Promise<StepRow>,
): Promise<StepRow> {
  try {
    return await runInTransaction(context, work);
  } catch (error) {
    const problem = convertToProblemError(error)?.problem;
    if (!problem || !PERMANENT_STATUSES.includes(problem.status)) {
      throw error;
    }
    const { code, detail } = problem;
    return updateStepRow(context, step.id, {
      status: 'error',
      result: { code, detail },
      log: { ...step.log, summary: detail },
    });
  }
}

async function readOutput(
  context: MemberContext,
  operation: Operation,
  args: StepRow['args'],
): Promise<unknown> {
  if (operation.name !== listContacts.name) {
    return runOperation(context, operation, args);
  }
  // A page of contacts has no count, and the model sees only a sample of it.
  const { total } = await runOperation(context, countContacts, args);
  return { ...(await runOperation(context, listContacts, args)), total };
}

export async function executeRead(
  context: MemberContext,
  step: StepRow,
  operation: Operation,
): Promise<StepRow> {
  const output = await readOutput(context, operation, step.args);
  if (containsGuestText(step.tool, output)) {
    await updateRunRow(context, step.runId, { hasReadGuestText: true });
  }
  return updateStepRow(context, step.id, {
    status: 'done',
    result: buildReadResult(output, context.actor.timeZone),
    log: {
      ...step.log,
      summary: describeReadOutput(output),
      links: listOutputLinks(step.tool, output),
    },
  });
}

/** The only function that runs an agent's write. The write and its approval commit together. */
export async function executeWrite(
  context: MemberContext,
  step: StepRow,
  approval: { decidedById: string; isAutoApproved: boolean },
): Promise<StepRow> {
  const tool = getWriteTool(step.tool);
  const { preview } = step.log;
  if (!preview) {
    throw new Error(
      `Step ${step.id} has no preview, so it cannot have been approved`,
    );
  }
  const undo = preview.canUndo ? tool.undo : undefined;
  const input = await getFrozenInput(context, step);

  const stateBefore = await undo?.captureBefore?.(context, input);
  const output = await runOperation(context, tool.operation, input);
  const undoState =
    stateBefore ?? (await undo?.captureAfter?.(context, output));

  return updateStepRow(context, step.id, {
    ...approval,
    status: 'done',
    decidedAt: getInstant(context.clock),
    result: buildWriteResult(output),
    undoState,
    log: {
      ...step.log,
      summary: describeWriteOutput(preview, output),
      links:
        tool.operation.effect === 'delete'
          ? []
          : listOutputLinks(step.tool, output),
    },
  });
}
