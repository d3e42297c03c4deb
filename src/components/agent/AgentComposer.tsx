import { createAgentRun } from '@worksprig/core/agent';
import type { AgentChat } from '../../hooks/agent/useAgentChat';
import { ChatComposer } from '../ui';

export function AgentComposer({
  chat,
  isDisabled,
}: {
  chat: AgentChat;
  isDisabled?: boolean;
}) {
  return (
    <ChatComposer
      placeholder="Give the agent a task"
      value={chat.draft}
      onChange={chat.setDraft}
      onSend={() => chat.sendPrompt(chat.draft)}
      operation={createAgentRun}
      isSending={chat.isSending}
      isDisabled={isDisabled}
    />
  );
}
