import type { OperationInput, ResultPage } from '@worksprig/core/common';
import {
  listFocusSessions,
  startFocusSession,
  updateFocusSession,
  type FocusSession,
  type FocusStatus,
} from '@worksprig/core/focus';
import { getQueryKey } from '../../api/queryKeys';
import { useDataScope } from '../../context/DataScopeProvider';
import { useApiCall } from '../useApiCall';
import { RECENT_SESSIONS_INPUT } from './useRecentSessions';

export function useTimerActions() {
  const call = useApiCall();
  const { queryClient } = useDataScope();

  /** Shows the result at once, so that a paused timer does not tick on until the list has refetched. */
  function showSession(session: FocusSession) {
    queryClient.setQueryData<ResultPage<FocusSession>>(
      getQueryKey(listFocusSessions, RECENT_SESSIONS_INPUT),
      page =>
        page && {
          ...page,
          items: [session, ...page.items.filter(({ id }) => id !== session.id)],
        },
    );
  }

  return {
    async startSession(input: OperationInput<typeof startFocusSession>) {
      showSession(await call(startFocusSession, input));
    },
    async changeStatus(id: string, status: FocusStatus) {
      showSession(await call(updateFocusSession, { id, status }));
    },
  };
}
