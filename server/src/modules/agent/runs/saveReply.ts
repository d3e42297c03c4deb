import type { MemberContext } from '../../../platform/context';
import type { ModelReply } from '../../../platform/model/reply';
import { buildFailure, MAX_REPAIR_COUNT } from '../limits';
import { parseCalls } from '../model/parseCalls';
import { listStepRows, updateRunRow } from '../rows';
import type { RunRow } from '../tables';
import { completeRun, failRun } from './lifecycle';

/** Ends `run` on a plain reply, and otherwise queues its calls. `run` must be locked. */
export async function saveReply(
  context: MemberContext,
  run: RunRow,
  reply: ModelReply & { creditsUsed: number },
): Promise<RunRow> {
  const plan = parseCalls(
    context,
    reply,
    run.plan.outline,
    await listStepRows(context, run.id),
  );
  const savedRun = await updateRunRow(context, run.id, {
    plan,
    status: 'running',
    turnCount: run.turnCount + 1,
    creditsUsed: run.creditsUsed + reply.creditsUsed,
    invalidReplyCount:
      plan.invalidCalls.length > 0 ? run.invalidReplyCount + 1 : 0,
  });
  if (reply.toolCalls.length === 0) {
    return completeRun(
      context,
      savedRun,
      reply.isTruncated ? `${reply.text}…` : reply.text,
    );
  }
  if (savedRun.invalidReplyCount > MAX_REPAIR_COUNT) {
    return failRun(context, savedRun, buildFailure('invalid_tool_call'));
  }
  return savedRun;
}
