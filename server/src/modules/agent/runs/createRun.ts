import { isRunFinished, type createAgentRun } from '@worksprig/core/agent';
import type { ParsedInput } from '@worksprig/core/common';
import type { MemberContext } from '../../../platform/context';
import { generateId } from '../../../platform/database/columns';
import { requireRow } from '../../../platform/database/queries';
import { ConflictError, ForbiddenError } from '../../../platform/errors';
import { assertModelConfigured } from '../../../platform/model/client';
import { getInstant } from '../../../platform/time/clock';
import { holdModelCredits } from '../../credits';
import { buildRecordValues } from '../../workspaces';
import { RUN_TIMEOUT_MS } from '../limits';
import { buildModelRequest } from '../model/buildRequest';
import { getVisibleRun, updateRunRow } from '../rows';
import { agentRuns, type RunRow } from '../tables';
import { enqueueNextTurn } from './advanceJob';
import { findCurrentRun, presentRun } from './readRuns';

type RunInput = ParsedInput<typeof createAgentRun>;

const QUESTION_MARK_PATTERN = /[?？؟]/;

async function findPreviousRun(
  context: MemberContext,
  previousRunId: RunInput['previousRunId'],
): Promise<RunRow | undefined> {
  if (previousRunId === null) {
    return undefined;
  }
  if (previousRunId === undefined) {
    const currentRun = await findCurrentRun(context);
    return QUESTION_MARK_PATTERN.test(currentRun?.reply ?? '')
      ? currentRun
      : undefined;
  }
  const run = await getVisibleRun(context, previousRunId);
  if (run.userId !== context.actor.userId) {
    throw new ForbiddenError('You can only continue your own tasks.');
  }
  if (!isRunFinished(run)) {
    throw new ConflictError(
      'run_unfinished',
      'Finish or stop the current task first.',
    );
  }
  return run;
}

export async function insertRun(
  context: MemberContext,
  { id = generateId(), prompt, previousRunId }: RunInput,
): Promise<RunRow> {
  const previousRun = await findPreviousRun(context, previousRunId);
  const rows = await context.db
    .insert(agentRuns)
    .values({
      ...buildRecordValues(context),
      id,
      prompt,
      userId: context.actor.userId,
      conversationId: previousRun?.conversationId ?? id,
      // The earlier run's reply and record names are part of this run's prompts.
      hasReadGuestText: previousRun?.hasReadGuestText,
      status: 'planning',
      plan: { outline: [], queuedCalls: [], invalidCalls: [] },
      deadlineAt: getInstant(context.clock, RUN_TIMEOUT_MS),
      remainingMs: RUN_TIMEOUT_MS,
    })
    .returning();
  return requireRow(rows, 'task');
}

export async function createRun(context: MemberContext, input: RunInput) {
  assertModelConfigured(context.settings);
  const run = await insertRun(context, input);
  // Holding now makes a short balance a 402 for the caller, instead of a failed run.
  const creditHold = await holdModelCredits(
    context,
    await buildModelRequest(context, run),
  );
  await updateRunRow(context, run.id, { creditHold });
  await enqueueNextTurn(context, run);
  return presentRun(context, run);
}
