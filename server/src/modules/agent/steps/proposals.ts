import { ARGUMENT_FIELDS } from '@worksprig/core/agent';
import type { MemberContext } from '../../../platform/context';
import { getStepState, updateStepRow } from '../rows';
import type { StepRow } from '../tables';
import { getWriteTool } from '../tools/catalogue';
import {
  computeFingerprint,
  pickFields,
  type Proposal,
} from '../tools/writeTool';

function getProposalFingerprint({
  before = {},
  after = {},
  version,
}: Proposal): string {
  const shownFields = Object.keys(ARGUMENT_FIELDS);
  return computeFingerprint([
    pickFields(before, shownFields),
    pickFields(after, shownFields),
    version,
  ]);
}

/** Stores the card for the arguments and the revision of `step`. */
export function saveProposal(
  context: MemberContext,
  step: StepRow,
  proposal: Proposal,
): Promise<StepRow> {
  const {
    title,
    target,
    before = {},
    after = {},
    notes = [],
    contactIds = [],
    cost = 0,
    canUndo = true,
  } = proposal;
  const preview = {
    title,
    before,
    after,
    cost,
    notes: notes.filter(note => note !== false),
    contactCount: contactIds.length,
    canUndo: canUndo && getWriteTool(step.tool).undo !== undefined,
  };
  return updateStepRow(context, step.id, {
    args: step.args,
    revision: step.revision,
    contactIds,
    fingerprint: getProposalFingerprint(proposal),
    log: {
      ...step.log,
      preview,
      summary: title,
      links: target ? [target] : [],
    },
  });
}

/** The arguments of `step`, limited to the targets that its card listed. */
export async function getFrozenInput(context: MemberContext, step: StepRow) {
  const { contactIds } = await getStepState(context, step.id);
  return getWriteTool(step.tool).freeze?.(step.args, contactIds) ?? step.args;
}

/** Whether the record behind the card has been edited since the card was made. */
export async function isProposalStale(
  context: MemberContext,
  step: StepRow,
): Promise<boolean> {
  const proposal = await getWriteTool(step.tool).propose(
    context,
    await getFrozenInput(context, step),
  );
  return getProposalFingerprint(proposal) !== step.fingerprint;
}

/** Replaces the card with one for `step.args` and the records as they are now. */
export async function reviseProposal(
  context: MemberContext,
  step: StepRow,
): Promise<StepRow> {
  const proposal = await getWriteTool(step.tool).propose(context, step.args);
  return saveProposal(
    context,
    { ...step, revision: step.revision + 1 },
    proposal,
  );
}
