import { joinDetails } from '@worksprig/core/common';
import type { InboxNotification } from '@worksprig/core/notifications';
import { View } from 'react-native';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { formatDateTime } from '../../utils/dates';
import { Badge, Icon, LEFT_ACCENT_CLASSES, Text, Touchable } from '../ui';
import { KIND_DETAILS } from './notificationKinds';

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: InboxNotification;
  onPress(): void;
}) {
  const { kind, title, body, workspaceId, workspaceName, createdAt, readAt } =
    notification;
  const isOtherWorkspace = workspaceId !== useWorkspace().id;
  const isUnread = readAt === null;
  return (
    <Touchable
      onPress={onPress}
      className={`flex-row gap-3 rounded-xl border border-line bg-surface px-3.5 py-3 ${LEFT_ACCENT_CLASSES[isUnread ? 'success' : 'neutral']}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isUnread ? 'bg-action-tint' : 'bg-neutral-tint'}`}
      >
        <Icon
          name={KIND_DETAILS[kind].icon}
          size={20}
          tone={isUnread ? 'action' : 'muted'}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text
            variant={isUnread ? 'label' : 'medium'}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          {isUnread && <Badge label="New" status="success" />}
        </View>
        {body ? (
          <Text variant="small" tone="secondary" numberOfLines={3}>
            {body}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {joinDetails(
            formatDateTime(createdAt),
            isOtherWorkspace && workspaceName,
          )}
        </Text>
      </View>
    </Touchable>
  );
}
