import { askCoach } from '@worksprig/core/focus';
import { useState } from 'react';
import { View } from 'react-native';
import type { CoachState } from '../../hooks/focus/useCoach';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  Button,
  ChatBubble,
  ChatComposer,
  ChatThread,
  EmptyState,
  Notice,
  Pill,
  PillRow,
  QueryView,
  Spinner,
  Text,
} from '../ui';
import { CoachBubble } from './CoachBubble';

const SUGGESTED_QUESTIONS = [
  'How was my week?',
  'Which habit needs attention?',
  'Help me plan today',
];

export function CoachTab({ coach }: { coach: CoachState }) {
  const { history, draft, isAvailable, isWaiting, unsavedQuestion } = coach;
  const [isFollowing, setIsFollowing] = useState(true);
  const canAsk = useIsOnline() && isAvailable && !isWaiting;
  const hasMessages = Boolean(history.items?.length || unsavedQuestion);

  function askQuestion(text: string) {
    setIsFollowing(true);
    coach.askQuestion(text);
  }

  function showEarlierMessages() {
    setIsFollowing(false);
    history.loadNextPage?.();
  }

  const suggestions = SUGGESTED_QUESTIONS.map(question => (
    <Pill
      key={question}
      label={question}
      isDisabled={!canAsk}
      onPress={() => askQuestion(question)}
    />
  ));

  return (
    <>
      <ChatThread isFollowing={isFollowing}>
        {history.hasNextPage && (
          <Button
            label="Show earlier messages"
            variant="link"
            onPress={showEarlierMessages}
          />
        )}
        <QueryView query={{ ...history, data: history.items }}>
          {newestMessages =>
            hasMessages ? (
              [...newestMessages]
                .reverse()
                .map(message => (
                  <CoachBubble
                    key={message.id}
                    message={message}
                    canRetry={message === newestMessages[0] && !isWaiting}
                    onRetry={() => askQuestion(message.text)}
                  />
                ))
            ) : (
              <EmptyState
                icon="message-text-outline"
                title="Ask your coach"
                message="It sees your focus sessions and habits, and nothing else. An answer usually costs 1 or 2 credits."
              >
                <View className="items-center gap-2">{suggestions}</View>
              </EmptyState>
            )
          }
        </QueryView>
        {unsavedQuestion ? <ChatBubble isOwn text={unsavedQuestion} /> : null}
        {isWaiting && (
          <View role="status" className="flex-row items-center gap-2">
            <Spinner />
            <Text variant="small" tone="muted">
              Your coach is thinking…
            </Text>
          </View>
        )}
      </ChatThread>
      <View className="w-full max-w-3xl self-center px-4 pt-1">
        {!isAvailable && (
          <Notice
            status="warning"
            message="No AI model is connected, so the coach can’t answer. Ask whoever runs your Worksprig server to set one up."
          />
        )}
        {isAvailable && hasMessages && draft === '' && (
          <PillRow>{suggestions}</PillRow>
        )}
      </View>
      <ChatComposer
        placeholder="Ask your coach"
        value={draft}
        onChange={coach.setDraft}
        onSend={() => askQuestion(draft)}
        operation={askCoach}
        isSending={isWaiting}
        isDisabled={!isAvailable}
      />
    </>
  );
}
