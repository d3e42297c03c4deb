import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/**
 * Holds the link that launched the app, or that arrived during sign-in, until the navigator
 * opens it. `pendingUrl` is undefined while it is being read, and null when there is none.
 */
export function usePendingUrl(isNavigatorMounted: boolean) {
  const [pendingUrl, setPendingUrl] = useState<string | null>();

  useEffect(() => {
    Linking.getInitialURL().then(
      url => setPendingUrl(url ?? null),
      () => setPendingUrl(null),
    );
  }, []);

  useEffect(() => {
    if (!isNavigatorMounted) {
      const subscription = Linking.addEventListener('url', event =>
        setPendingUrl(event.url),
      );
      return () => subscription.remove();
    }
  }, [isNavigatorMounted]);

  return { pendingUrl, clearPendingUrl: () => setPendingUrl(null) };
}
