import {
  markNotificationRead,
  type InboxNotification,
} from '@worksprig/core/notifications';
import {
  addWorkspaceToLink,
  WORKSPACE_PARAMETER,
} from '@worksprig/core/workspaces';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { readQueryParameter } from '../../utils/readQueryParameter';
import { useApiCall } from '../useApiCall';
import { useOpenWorkspace } from '../workspaces/useOpenWorkspace';
import { useLatestNotifications } from './useLatestNotifications';

function getDevicePath({ path, workspaceId }: InboxNotification): string {
  return addWorkspaceToLink(path, workspaceId);
}

/** Polls the inbox, shows what arrives as local notifications, and opens the one that is tapped. */
export function useDeviceNotifications(): void {
  const { notifications, crashReporter } = useServices();
  const call = useApiCall();
  const openWorkspace = useOpenWorkspace();
  const items = useLatestNotifications({ isPolling: true })?.items;
  const seenIds = useRef<Set<string>>(undefined);

  useEffect(() => {
    if (!items) {
      return;
    }
    // What was waiting at launch shows only on the bell.
    const knownIds = (seenIds.current ??= new Set(items.map(({ id }) => id)));
    for (const item of items.filter(({ id }) => !knownIds.has(id))) {
      const { id, title, body } = item;
      knownIds.add(id);
      if (item.isDeviceEnabled && !item.readAt) {
        notifications
          .show({ id, title, body, path: getDevicePath(item) })
          .catch(crashReporter.recordError);
      }
    }
  }, [items, notifications, crashReporter]);

  const openTappedPath = useEffectEvent((path: string) => {
    const tappedItems =
      items?.filter(item => !item.readAt && getDevicePath(item) === path) ?? [];
    // Offline, the record still opens and the notification stays unread.
    Promise.allSettled(
      tappedItems.map(({ id }) => call(markNotificationRead, { id })),
    );
    openWorkspace(readQueryParameter(path, WORKSPACE_PARAMETER), path);
  });
  useEffect(
    () => notifications.subscribeToOpen(path => openTappedPath(path)),
    [notifications],
  );
}
