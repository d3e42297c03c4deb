import { isActiveSession, listFocusSessions } from '@worksprig/core/focus';
import { useOperationQuery } from '../useOperationQuery';

export const RECENT_SESSIONS_INPUT = { limit: 5 };

/** Polls, because another device may start, pause or finish the session. */
export function useRecentSessions(pollIntervalMs: number) {
  const query = useOperationQuery(listFocusSessions, RECENT_SESSIONS_INPUT, {
    refetchInterval: pollIntervalMs,
  });
  return { query, activeSession: query.data?.items.find(isActiveSession) };
}
