import type { Unsubscribe } from '../src/services/device';

export function keepScreenAwake(): Unsubscribe {
  let pendingLock: Promise<WakeLockSentinel | undefined> | undefined;
  // The browser refuses the lock on a hidden page or a low battery, and releases it when the page hides.
  const requestLock = () => {
    pendingLock = navigator.wakeLock?.request().catch(() => undefined);
  };
  document.addEventListener('visibilitychange', requestLock);
  requestLock();
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    pendingLock?.then(lock => lock?.release());
  };
}
