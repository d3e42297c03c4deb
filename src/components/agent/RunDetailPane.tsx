import { joinDetails } from '@worksprig/core/common';
import { useState } from 'react';
import { useUser } from '../../hooks/accounts/useSession';
import { useAgentChat } from '../../hooks/agent/useAgentChat';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { formatDateTime } from '../../utils/dates';
import { Page } from '../ui';
import { AgentComposer } from './AgentComposer';
import { Conversation } from './Conversation';

export function RunDetailPane({ id }: { id: string }) {
  const user = useUser();
  const { getMemberName } = useMembers();
  const [runId, setRunId] = useState(id);
  const chat = useAgentChat(runId, setRunId);
  const run = chat.lastRun;
  return (
    <Page
      layout="fill"
      title="Agent task"
      subtitle={
        run &&
        joinDetails(getMemberName(run.userId), formatDateTime(run.createdAt))
      }
    >
      <Conversation chat={chat} />
      {run?.userId === user.id && <AgentComposer chat={chat} />}
    </Page>
  );
}
