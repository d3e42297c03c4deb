import { getHome } from '@worksprig/core/home';
import { useOperationQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 30_000;

export function useHome() {
  return useOperationQuery(getHome, {}, { refetchInterval: POLL_INTERVAL_MS });
}
