import type { Operation } from '@worksprig/core/common';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useDataScope } from '../../context/DataScopeProvider';
import { useThemeColors } from '../../theme/useThemeColors';
import { IconButton } from './IconButton';
import { useOfflineReason } from './OnlineButton';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

interface ChatThreadProps {
  /** Set to false while earlier messages are added above, so that the thread does not jump to its end. */
  isFollowing?: boolean;
  /** Following stops at this offset, so that the top of a tall last message stays in view. */
  maxOffset?: number;
  children: ReactNode;
}

/** A scrolling conversation that follows its last message. */
export function ChatThread({
  isFollowing = true,
  maxOffset,
  children,
}: ChatThreadProps) {
  const scrollView = useRef<ScrollView>(null);
  const followLastMessage = useCallback(() => {
    if (isFollowing && maxOffset !== undefined) {
      scrollView.current?.scrollTo({ y: maxOffset, animated: false });
    } else if (isFollowing) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }, [isFollowing, maxOffset]);
  useEffect(followLastMessage, [followLastMessage]);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      refreshControl={useRefreshControl(useDataScope().refreshQueries)}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={followLastMessage}
      onLayout={followLastMessage}
      contentContainerClassName="grow"
    >
      <View className="w-full max-w-3xl grow gap-3 self-center px-4 py-3">
        {children}
      </View>
    </ScrollView>
  );
}

export function ChatBubble({
  text,
  isOwn,
  caption,
}: {
  text: string;
  isOwn?: boolean;
  caption?: string;
}) {
  return (
    <View
      className={`max-w-[85%] gap-1 ${isOwn ? 'items-end self-end' : 'items-start self-start'}`}
    >
      <View
        className={`max-w-full rounded-2xl px-4 py-2.5 ${isOwn ? 'rounded-br bg-action' : 'rounded-bl bg-raised'}`}
      >
        <Text selectable tone={isOwn ? 'on-action' : 'ink'}>
          {text}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface ChatComposerProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  onSend(): void;
  /** The operation that `onSend` calls. */
  operation: Operation;
  isSending?: boolean;
  isDisabled?: boolean;
}

export function ChatComposer({
  placeholder,
  value,
  onChange,
  onSend,
  operation,
  isSending,
  isDisabled,
}: ChatComposerProps) {
  const offlineReason = useOfflineReason(operation);
  const canSend =
    value.trim() !== '' && !offlineReason && !isSending && !isDisabled;
  return (
    <View className="w-full max-w-3xl gap-1 self-center px-4 py-3">
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={useThemeColors().muted}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => canSend && onSend()}
          multiline
          // Makes Enter send. react-native-web does not read `submitBehavior`.
          blurOnSubmit
          enterKeyHint="send"
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-lg bg-raised px-3 pb-3 pt-3 font-regular text-[16px] text-ink web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isLoading={isSending}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
      {offlineReason ? (
        <Text variant="caption" tone="muted">
          {offlineReason}
        </Text>
      ) : null}
    </View>
  );
}
