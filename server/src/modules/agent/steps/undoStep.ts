import type { MemberContext } from '../../../platform/context';
import { ConflictError } from '../../../platform/errors';
import { getInstant } from '../../../platform/time/clock';
import {
  getStepRow,
  getStepState,
  getVisibleStep,
  updateStepRow,
} from '../rows';
import { lockRun } from '../runs/lifecycle';
import { getWriteTool } from '../tools/catalogue';
import { getStep } from './readSteps';

const MAX_NAMED_RECORD_COUNT = 200;

/** Runs with the rights of the person who undoes. Undoing twice returns the first report. */
export async function undoStep(context: MemberContext, { id }: { id: string }) {
  await lockRun(context, (await getVisibleStep(context, id)).runId);
  const step = await getStepRow(context, id);
  const { preview } = step.log;
  const undo =
    step.status === 'done' && preview?.canUndo && getWriteTool(step.tool).undo;
  if (!undo) {
    throw new ConflictError('cannot_undo', 'This step can’t be undone.');
  }
  if (!step.undoneAt) {
    const { undoState } = await getStepState(context, id);
    const { revertedCount, skipped } = await undo.revert(context, {
      input: step.args,
      before: preview.before,
      state: undoState,
    });
    const undoReport = {
      revertedCount,
      skippedCount: skipped.length,
      skipped: skipped.slice(0, MAX_NAMED_RECORD_COUNT),
    };
    await updateStepRow(context, id, {
      undoState: null,
      undoneById: context.actor.userId,
      undoneAt: getInstant(context.clock),
      log: { ...step.log, undoReport },
    });
  }
  return getStep(context, { id });
}
