import { registerSW } from 'virtual:pwa-register';
import type { Desktop } from '../src/services/desktop';

const listeners = new Set<(applyUpdate: () => void) => void>();
let activateWaitingWorker: (() => Promise<void>) | undefined;

function applyUpdate() {
  // The plugin reloads only a page that had a service worker when it loaded, which excludes a first visit.
  navigator.serviceWorker.addEventListener('controllerchange', () =>
    window.location.reload(),
  );
  activateWaitingWorker?.();
}

export const subscribeToUpdates: Desktop['subscribeToUpdates'] = listener => {
  activateWaitingWorker ??= registerSW({
    onNeedRefresh: () => listeners.forEach(notify => notify(applyUpdate)),
    // The browser checks only on navigation, and an installed app can stay open for weeks.
    onRegisteredSW: (_scriptUrl, registration) =>
      window.addEventListener('focus', () => {
        // The check fails while the server is unreachable, and the next focus repeats it.
        registration?.update().catch(() => undefined);
      }),
  });
  listeners.add(listener);
  return () => listeners.delete(listener);
};
