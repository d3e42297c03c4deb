import { WORKSPACE_PARAMETER } from '@worksprig/core/workspaces';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { readQueryParameter } from '../utils/readQueryParameter';

/**
 * Holds a link until a navigator can open it: one that launched the app, arrived during
 * sign-in, or names a workspace other than `workspaceId`. `pendingUrl` is undefined while it
 * is being read, and null when there is none.
 */
export function usePendingUrl(workspaceId: string | undefined) {
  const [pendingUrl, setPendingUrl] = useState<string | null>();

  useEffect(() => {
    Linking.getInitialURL().then(
      url => setPendingUrl(url ?? null),
      () => setPendingUrl(null),
    );
  }, []);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const linkedId =
        readQueryParameter(url, WORKSPACE_PARAMETER) ?? workspaceId;
      if (!workspaceId || linkedId !== workspaceId) {
        setPendingUrl(url);
      }
    });
    return () => subscription.remove();
  }, [workspaceId]);

  const clearPendingUrl = useCallback(() => setPendingUrl(null), []);
  return { pendingUrl, clearPendingUrl };
}
