import { NotificationRow } from '../../components/notifications/NotificationRow';
import {
  Button,
  EmptyState,
  IconButton,
  Page,
  PagedList,
} from '../../components/ui';
import { useInbox } from '../../hooks/notifications/useInbox';
import type { ScreenProps } from '../../navigation/routeParams';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { query, unreadCount, markAllRead, canMarkAllRead, openNotification } =
    useInbox();
  const openSettings = () => navigation.navigate('NotificationSettings');
  return (
    <Page
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      layout="fill"
      actions={
        <>
          <IconButton
            icon="check-all"
            label="Mark all as read"
            isDisabled={!canMarkAllRead}
            isLoading={markAllRead.isPending}
            onPress={markAllRead.run}
          />
          <IconButton
            icon="cog-outline"
            label="Notification settings"
            onPress={openSettings}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title="You’re all caught up"
            message="Shifts, bookings, approvals and signatures that need you will show here."
          >
            <Button
              label="Choose how you’re told"
              variant="secondary"
              onPress={openSettings}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}
