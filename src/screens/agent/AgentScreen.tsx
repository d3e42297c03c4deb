import { CommonActions } from '@react-navigation/native';
import { getAgent } from '@worksprig/core/agent';
import { useEffect, useState } from 'react';
import { AgentComposer } from '../../components/agent/AgentComposer';
import { AgentStart } from '../../components/agent/AgentStart';
import { Conversation } from '../../components/agent/Conversation';
import { OtherApprovalsRow } from '../../components/agent/PendingApprovals';
import { IconButton, Page, QueryView } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useAgentChat } from '../../hooks/agent/useAgentChat';
import { useIsWide } from '../../hooks/useIsWide';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function AgentScreen({ navigation, route }: ScreenProps<'Agent'>) {
  const isWide = useIsWide();
  const { canApproveAgent } = useWorkspace();
  const agent = useOperationQuery(getAgent, {});
  // Undefined follows the server, so a task begun on another device shows here.
  const [chosenRunId, setChosenRunId] = useState<string | null>();
  const runId =
    chosenRunId === undefined
      ? (agent.data?.currentRunId ?? null)
      : chosenRunId;
  const chat = useAgentChat(runId, setChosenRunId);

  const { setDraft } = chat;
  const prefilledPrompt = route.params?.prompt;
  useEffect(() => {
    if (prefilledPrompt) {
      setDraft(prefilledPrompt);
      setChosenRunId(null);
      navigation.dispatch(CommonActions.setParams({ prompt: undefined }));
    }
  }, [prefilledPrompt, setDraft, navigation]);

  const actions = (
    <>
      {runId ? (
        <IconButton
          icon="plus"
          label="New task"
          onPress={() => setChosenRunId(null)}
        />
      ) : null}
      {(isWide || !runId) && (
        <IconButton
          icon="tune-variant"
          label="Approval settings"
          onPress={() => navigation.navigate('AgentSettings')}
        />
      )}
      <IconButton
        icon="history"
        label="History"
        onPress={() => navigation.navigate('AgentHistory')}
      />
    </>
  );

  return (
    <QueryView query={agent} pageTitle="Agent">
      {({ autoApprove, isAvailable }) => (
        <Page
          layout="fill"
          title="Agent"
          subtitle={
            autoApprove
              ? 'Auto-approve is on'
              : `Changes wait for ${canApproveAgent ? 'your ' : ''}approval`
          }
          actions={actions}
        >
          {runId ? (
            <>
              <OtherApprovalsRow
                runId={runId}
                onShowAll={() => setChosenRunId(null)}
              />
              <Conversation chat={chat} />
            </>
          ) : (
            <AgentStart chat={chat} isAvailable={isAvailable} />
          )}
          <AgentComposer chat={chat} isDisabled={!isAvailable} />
        </Page>
      )}
    </QueryView>
  );
}
