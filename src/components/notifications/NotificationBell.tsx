import { useNavigation } from '@react-navigation/native';
import { useLatestNotifications } from '../../hooks/notifications/useLatestNotifications';
import { IconButton } from '../ui';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useLatestNotifications()?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
