import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../hooks/accounts/useSession';
import type { AgentChat } from '../../hooks/agent/useAgentChat';
import { ChatBubble, ChatThread, QueryView } from '../ui';
import { ApprovalCard } from './ApprovalCard';
import { PlanCard } from './PlanCard';
import { RunFailureNotice } from './RunFailureNotice';
import { RunStatusLine } from './RunStatusLine';

const CARD_TOP_MARGIN = 8;

export function Conversation({ chat }: { chat: AgentChat }) {
  const user = useUser();
  // A card is read from its title down, so Approve never shows before the action does.
  const [cardOffset, setCardOffset] = useState<number>();
  const isWaiting = chat.lastRun?.status === 'awaiting_approval';
  return (
    <ChatThread maxOffset={isWaiting ? cardOffset : undefined}>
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
                  <View
                    key={pendingStep.id}
                    onLayout={event =>
                      setCardOffset(
                        event.nativeEvent.layout.y - CARD_TOP_MARGIN,
                      )
                    }
                  >
                    <ApprovalCard step={pendingStep} />
                  </View>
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
