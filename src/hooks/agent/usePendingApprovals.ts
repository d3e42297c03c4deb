import { listPendingApprovals } from '@worksprig/core/agent';
import { useOperationQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 20_000;

export function usePendingApprovals() {
  return useOperationQuery(
    listPendingApprovals,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  ).data;
}
