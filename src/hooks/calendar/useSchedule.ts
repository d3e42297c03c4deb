import { listEvents, type RangeFilter } from '@worksprig/core/calendar';
import { LIMITS } from '@worksprig/core/common';
import { isUnfilled, listShifts } from '@worksprig/core/rota';
import { useMemo } from 'react';
import { useUser } from '../accounts/useSession';
import { usePagedQuery } from '../useOperationQuery';
import { useAllPages } from './useAllPages';

// Guests and other members change the calendar, and there is no push service.
export const SCHEDULE_QUERY_OPTIONS = { refetchInterval: 60_000 };

export type Audience = 'mine' | 'everyone';

/** The user's or everyone's events in `range`, with the user's own shifts. */
export function useSchedule(range: RangeFilter, audience: Audience) {
  const { id: userId } = useUser();
  const input = { ...range, limit: LIMITS.pageSize };
  const events = useAllPages(
    usePagedQuery(
      listEvents,
      { ...input, memberId: audience === 'mine' ? userId : undefined },
      SCHEDULE_QUERY_OPTIONS,
    ),
  );
  const shifts = useAllPages(
    usePagedQuery(
      listShifts,
      { ...input, memberId: userId },
      SCHEDULE_QUERY_OPTIONS,
    ),
  );
  const data = useMemo(
    () =>
      events.data &&
      shifts.data && {
        events: events.data,
        shifts: shifts.data.filter(shift => !isUnfilled(shift)),
      },
    [events.data, shifts.data],
  );
  return {
    data,
    error: events.error ?? shifts.error,
    refetch: () => Promise.all([events.refetch(), shifts.refetch()]),
  };
}
