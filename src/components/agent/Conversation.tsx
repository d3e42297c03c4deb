import { Fragment } from 'react';
import { useUser } from '../../hooks/accounts/useSession';
import type { AgentChat } from '../../hooks/agent/useAgentChat';
import { ChatBubble, ChatThread, QueryView } from '../ui';
import { ApprovalCard } from './ApprovalCard';
import { PlanCard } from './PlanCard';
import { RunFailureNotice } from './RunFailureNotice';
import { RunStatusLine } from './RunStatusLine';

export function Conversation({ chat }: { chat: AgentChat }) {
  const user = useUser();
  return (
    <ChatThread>
      <QueryView query={chat.conversation}>
        {({ items }) =>
          items.map(run => {
            const pendingStep = run.steps.find(
              step => step.status === 'pending',
            );
            const canRetry = run === chat.lastRun && run.userId === user.id;
            return (
              <Fragment key={run.id}>
                <ChatBubble isOwn text={run.prompt} />
                <PlanCard run={run} />
                {pendingStep && (
                  <ApprovalCard key={pendingStep.id} step={pendingStep} />
                )}
                {run.reply ? <ChatBubble text={run.reply} /> : null}
                {run.failure && (
                  <RunFailureNotice
                    failure={run.failure}
                    onRetry={
                      canRetry ? () => chat.sendPrompt(run.prompt) : undefined
                    }
                  />
                )}
                <RunStatusLine run={run} />
              </Fragment>
            );
          })
        }
      </QueryView>
    </ChatThread>
  );
}
