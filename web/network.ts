import type { Network } from '../src/services/device';

export const network: Network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, subscription);
    window.addEventListener('offline', reportState, subscription);
    reportState();
    return () => subscription.abort();
  },
};
