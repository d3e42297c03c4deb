import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type InboxNotification,
} from '@worksprig/core/notifications';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useIsOnline } from '../useIsOnline';
import { usePagedQuery } from '../useOperationQuery';
import { useOpenWorkspace } from '../workspaces/useOpenWorkspace';
import {
  NOTIFICATION_POLL_INTERVAL_MS,
  useLatestNotifications,
} from './useLatestNotifications';

export function useInbox() {
  const call = useApiCall();
  const isOnline = useIsOnline();
  const openWorkspace = useOpenWorkspace();
  const query = usePagedQuery(
    listNotifications,
    {},
    { refetchInterval: NOTIFICATION_POLL_INTERVAL_MS },
  );
  const unreadCount = useLatestNotifications()?.unreadCount ?? 0;
  const markRead = useAction((id: string) =>
    call(markNotificationRead, { id }),
  );
  const markAllRead = useAction(() => call(markAllNotificationsRead, {}));

  function openNotification({
    id,
    readAt,
    workspaceId,
    path,
  }: InboxNotification) {
    if (!readAt && isOnline) {
      markRead.run(id);
    }
    openWorkspace(workspaceId, path);
  }

  return {
    query,
    unreadCount,
    markAllRead,
    canMarkAllRead: isOnline && unreadCount > 0,
    openNotification,
  };
}
