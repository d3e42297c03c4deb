import {
  approveAgentStep,
  getAgentRun,
  isRunActive,
  SUGGESTED_TASKS,
} from '@worksprig/core/agent';
import { buildModelRequest } from '../../../server/src/modules/agent/model/buildRequest';
import { insertRun } from '../../../server/src/modules/agent/runs/createRun';
import { lockRun } from '../../../server/src/modules/agent/runs/lifecycle';
import { saveReply } from '../../../server/src/modules/agent/runs/saveReply';
import { startQueuedCalls } from '../../../server/src/modules/agent/runs/startQueuedCalls';
import { spendCredits } from '../../../server/src/modules/credits';
import type { MemberContext } from '../../../server/src/platform/context';
import { runOperation } from '../../../server/src/platform/http/execute';
import { parseReply } from '../../../server/src/platform/model/reply';
import { runDevScripts } from '../model/devScripts';
import { buildCompletion } from '../model/modelServer';
import type { CompletionRequest } from '../model/script';
import { rewindClock, type Demo } from './demoWorkspace';

const CREDITS_PER_TURN = 1;

/** Takes turns until the run waits or ends. The seed is one transaction, so it calls the scripts without a job or HTTP. */
async function playTurns(context: MemberContext, runId: string): Promise<void> {
  let run = await lockRun(context, runId);
  while (isRunActive(run)) {
    const { messages, tools } = await buildModelRequest(context, run);
    const request = { messages, tools } as CompletionRequest;
    const reply = parseReply(buildCompletion(request, runDevScripts(request)));
    await spendCredits(context, {
      amount: CREDITS_PER_TURN,
      reason: 'agent',
      description: 'Agent task',
    });
    run = await startQueuedCalls(
      context,
      await saveReply(context, run, {
        ...reply,
        creditsUsed: CREDITS_PER_TURN,
      }),
    );
  }
}

async function playTask(
  context: MemberContext,
  prompt: string,
): Promise<string> {
  const { id } = await insertRun(context, { prompt, previousRunId: null });
  await playTurns(context, id);
  return id;
}

async function playApprovedTask(
  context: MemberContext,
  prompt: string,
): Promise<void> {
  const id = await playTask(context, prompt);
  const { steps } = await runOperation(context, getAgentRun, { id });
  for (const step of steps.filter(({ status }) => status === 'pending')) {
    await runOperation(context, approveAgentStep, { id: step.id });
  }
  await playTurns(context, id);
}

export async function seedAgent({ owner }: Demo): Promise<void> {
  await playApprovedTask(rewindClock(owner, 2), SUGGESTED_TASKS.designPoster);
  await playTask(rewindClock(owner, 1), SUGGESTED_TASKS.reportCampaign);
  await playTask(owner, SUGGESTED_TASKS.thankAttendees);
}
