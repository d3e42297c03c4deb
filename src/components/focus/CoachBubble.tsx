import { formatCount, joinDetails } from '@worksprig/core/common';
import { askCoach, type CoachMessage } from '@worksprig/core/focus';
import { formatDateTime } from '../../utils/dates';
import { ChatBubble, Notice, OnlineButton } from '../ui';

interface CoachBubbleProps {
  message: CoachMessage;
  canRetry: boolean;
  onRetry(): void;
}

export function CoachBubble({ message, canRetry, onRetry }: CoachBubbleProps) {
  const { role, text, creditsUsed, isTruncated, failure, createdAt } = message;
  if (role === 'assistant') {
    return (
      <ChatBubble
        text={text}
        caption={joinDetails(
          formatCount(creditsUsed, 'credit'),
          isTruncated && 'Cut short',
          formatDateTime(createdAt),
        )}
      />
    );
  }
  return (
    <>
      <ChatBubble
        isOwn
        text={text}
        caption={failure ? 'Not answered · No credits used' : undefined}
      />
      {failure && canRetry ? (
        <Notice
          status="danger"
          message={failure}
          action={
            <OnlineButton
              operation={askCoach}
              label="Try again"
              variant="link"
              onPress={onRetry}
            />
          }
        />
      ) : null}
    </>
  );
}
