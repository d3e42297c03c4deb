import {
  cancelAgentRun,
  createAgentRun,
  getAgentConversation,
  isRunActive,
  isRunFinished,
  type AgentRun,
} from '@worksprig/core/agent';
import { useEffect, useState } from 'react';
import { getQueryKey } from '../../api/queryKeys';
import { useConfirm } from '../../components/ui';
import { useDataScope } from '../../context/DataScopeProvider';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOperationQuery } from '../useOperationQuery';

const ACTIVE_POLL_INTERVAL_MS = 700;
// Someone else may approve, on another device.
const WAITING_POLL_INTERVAL_MS = 4000;

const REPLACE_CONFIRMATION = {
  title: 'Stop the current task?',
  message:
    'Its finished steps are kept. The agent drops the rest and works on your new message.',
  confirmLabel: 'Stop and send',
};

function getPollInterval(run: AgentRun | undefined): number | false {
  if (!run || isRunFinished(run)) {
    return false;
  }
  return isRunActive(run) ? ACTIVE_POLL_INTERVAL_MS : WAITING_POLL_INTERVAL_MS;
}

/** The conversation that ends with `runId`, and its composer. A null `runId` is a new conversation. */
export function useAgentChat(
  runId: string | null,
  onRunStart: (runId: string) => void,
) {
  const call = useApiCall();
  const confirm = useConfirm();
  const { queryClient, refreshQueries } = useDataScope();
  const [draft, setDraft] = useState('');
  const conversation = useOperationQuery(
    getAgentConversation,
    runId ? { id: runId } : undefined,
    {
      refetchInterval: query => getPollInterval(query.state.data?.items.at(-1)),
    },
  );
  const runs = conversation.data?.items ?? [];
  const lastRun = runs.at(-1);

  // A run changes the approvals, the balance and other records without any write from this app.
  const restingState =
    lastRun &&
    !isRunActive(lastRun) &&
    `${lastRun.status} ${lastRun.steps.length}`;
  useEffect(() => {
    if (restingState) {
      refreshQueries();
    }
  }, [restingState, refreshQueries]);

  const submission = useAction(async (prompt: string) => {
    if (lastRun && !isRunFinished(lastRun)) {
      if (!(await confirm(REPLACE_CONFIRMATION))) {
        return;
      }
      await call(cancelAgentRun, { id: lastRun.id });
    }
    const run = await call(createAgentRun, { prompt, previousRunId: runId });
    queryClient.setQueryData(
      getQueryKey(getAgentConversation, { id: run.id }),
      { items: [...runs, run] },
    );
    setDraft(currentDraft => (currentDraft === prompt ? '' : currentDraft));
    onRunStart(run.id);
  });

  return {
    conversation,
    lastRun,
    draft,
    setDraft,
    sendPrompt: submission.run,
    isSending: submission.isPending,
  };
}

export type AgentChat = ReturnType<typeof useAgentChat>;
