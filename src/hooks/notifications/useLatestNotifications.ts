import { useQuery } from '@tanstack/react-query';
import { listNotifications } from '@worksprig/core/notifications';
import { getQueryKey } from '../../api/queryKeys';
import { useDataScope } from '../../context/DataScopeProvider';

export const NOTIFICATION_POLL_INTERVAL_MS = 20_000;

const LATEST_PAGE = { limit: 10 };

/** The newest notifications and the unread count. Every caller shares one query. */
export function useLatestNotifications({ isPolling = false } = {}) {
  const { read } = useDataScope();
  return useQuery({
    queryKey: getQueryKey(listNotifications, LATEST_PAGE),
    queryFn: () => read(listNotifications, LATEST_PAGE),
    refetchInterval: isPolling && NOTIFICATION_POLL_INTERVAL_MS,
    // A browser notification matters most while the tab is hidden.
    refetchIntervalInBackground: true,
  }).data;
}
