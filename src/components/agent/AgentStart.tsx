import { SUGGESTED_TASKS } from '@worksprig/core/agent';
import type { AgentChat } from '../../hooks/agent/useAgentChat';
import { usePendingApprovals } from '../../hooks/agent/usePendingApprovals';
import type { IconName } from '../../theme/iconNames';
import { Card, ChatThread, EmptyState, Notice, Row, RowGroup } from '../ui';
import { PendingApprovalList } from './PendingApprovals';

const SUGGESTIONS: [task: string, icon: IconName][] = [
  [SUGGESTED_TASKS.tagAttendees, 'tag-outline'],
  [SUGGESTED_TASKS.thankAttendees, 'email-outline'],
  [SUGGESTED_TASKS.reportCampaign, 'chart-line'],
  [SUGGESTED_TASKS.remindSigner, 'draw-pen'],
  [SUGGESTED_TASKS.designPoster, 'palette-outline'],
  [SUGGESTED_TASKS.publishPage, 'web'],
  [SUGGESTED_TASKS.sendDraft, 'send-outline'],
];

/** A new conversation: the cards that wait, and tasks to start from. */
export function AgentStart({
  chat,
  isAvailable,
}: {
  chat: AgentChat;
  isAvailable: boolean;
}) {
  const approvals = usePendingApprovals();
  return (
    <ChatThread isFollowing={false}>
      {approvals?.count ? (
        <PendingApprovalList approvals={approvals} />
      ) : (
        <EmptyState
          icon="creation-outline"
          title="What needs doing?"
          message="Say it in one sentence. The agent plans the steps and shows you each change."
        />
      )}
      {isAvailable ? (
        <Card overline="Suggested tasks" className="pb-2">
          <RowGroup>
            {SUGGESTIONS.map(([task, icon]) => (
              <Row
                key={task}
                title={task}
                icon={icon}
                iconTone="action"
                onPress={() => chat.setDraft(task)}
              />
            ))}
          </RowGroup>
        </Card>
      ) : (
        <Notice
          status="warning"
          message="No AI model is connected, so the agent can’t work. Ask whoever runs your Worksprig server to set one up."
        />
      )}
    </ChatThread>
  );
}
