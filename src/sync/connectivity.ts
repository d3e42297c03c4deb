import { focusManager, onlineManager } from '@tanstack/react-query';
import { getBackoffMs } from '@worksprig/core/client';
import { getHealth } from '@worksprig/core/health';
import { AppState } from 'react-native';
import type { Services } from '../services/services';

const PROBE_DELAY_MS = 1000;
const MAX_BACKOFF_EXPONENT = 3;

/**
 * Keeps react-query's `onlineManager` equal to "our server is reachable". A failed request
 * sets it to false, and from then on /health is probed until the server responds.
 */
export function startConnectivityMonitor({
  api,
  network,
}: Services): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleProbe(attemptIndex: number) {
    clearTimeout(probeTimer);
    if (isStopped || onlineManager.isOnline()) {
      return;
    }
    const delayMs = getBackoffMs(
      Math.min(attemptIndex, MAX_BACKOFF_EXPONENT),
      PROBE_DELAY_MS,
    );
    probeTimer = setTimeout(() => {
      api.call(getHealth, {}).then(
        () => onlineManager.setOnline(true),
        () => scheduleProbe(attemptIndex + 1),
      );
    }, delayMs);
  }

  const stopProbing = onlineManager.subscribe(() => scheduleProbe(0));
  const stopNetworkUpdates = network.subscribe(isConnected =>
    onlineManager.setOnline(isConnected),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  scheduleProbe(0);

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    stopProbing();
    stopNetworkUpdates();
    appStateSubscription.remove();
  };
}
