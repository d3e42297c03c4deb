import type { AgentStepForm } from '@worksprig/core/agent';
import { joinDetails, LIMITS, type Operation } from '@worksprig/core/common';
import type { MemberContext } from '../../../platform/context';
import { ConflictError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { formatInZone } from '../../../platform/time/zones';
import { getStepState, getVisibleStep } from '../rows';
import type { StepRow } from '../tables';
import { getWriteTool } from '../tools/catalogue';
import { getRecordName, listOutputRecords } from '../tools/records';
import { pickFields } from '../tools/writeTool';

// An edit sends the ids back, and must fit in a JSON body.
const MAX_EDITABLE_CONTACT_COUNT = 20_000;

/** Adds the time or the signers, which tell apart records that share a name. */
function describeOption(
  record: Record<string, unknown>,
  timeZone: string,
): string {
  const instant = record.start ?? record.dueAt;
  return joinDetails(
    getRecordName(record),
    typeof instant === 'string' &&
      formatInZone(Date.parse(instant), timeZone, {
        dateStyle: 'medium',
        timeStyle: 'short',
      }),
    Array.isArray(record.signers) &&
      record.signers.map(getRecordName).join(', '),
  );
}

async function listRecordOptions(
  context: MemberContext,
  step: StepRow,
  listOperation: Operation,
) {
  const names = new Map(step.log.links.map(link => [link.id, link.name]));
  const output = await runOperation(context, listOperation, {
    limit: LIMITS.pageSize,
  });
  for (const record of listOutputRecords(output)) {
    names.set(
      String(record.id),
      describeOption(record, context.actor.timeZone),
    );
  }
  return Array.from(names, ([id, name]) => ({ id, name }));
}

export async function getStepForm(
  context: MemberContext,
  { id }: { id: string },
): Promise<AgentStepForm> {
  const step = await getVisibleStep(context, id);
  if (!step.log.preview) {
    throw new ConflictError(
      'step_not_editable',
      'This step has nothing to edit.',
    );
  }
  const { operation, formDefaults, listOperation } = getWriteTool(step.tool);
  const { contactIds } = await getStepState(context, id);
  // The card also shows the defaults that apply, such as the assignee of a follow-up.
  const shownValues = pickFields(
    step.log.preview.after,
    Object.keys(operation.input.shape),
  );
  return {
    values: { ...formDefaults, ...shownValues, ...step.args },
    contactIds:
      'select' in step.args && contactIds.length <= MAX_EDITABLE_CONTACT_COUNT
        ? contactIds
        : [],
    records: listOperation
      ? await listRecordOptions(context, step, listOperation)
      : [],
  };
}
