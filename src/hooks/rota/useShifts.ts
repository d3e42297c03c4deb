import { LIMITS, type OperationInput } from '@worksprig/core/common';
import { listRotas, listShifts } from '@worksprig/core/rota';
import { useAllPages } from '../calendar/useAllPages';
import { SCHEDULE_QUERY_OPTIONS } from '../calendar/useSchedule';
import { useOperationQuery, usePagedQuery } from '../useOperationQuery';

/** Every shift that matches `filter`. */
export function useShifts(filter: OperationInput<typeof listShifts>) {
  return useAllPages(
    usePagedQuery(
      listShifts,
      { ...filter, limit: LIMITS.pageSize },
      SCHEDULE_QUERY_OPTIONS,
    ),
  );
}

export function useRotaNames(): string[] {
  return (
    useOperationQuery(listRotas, {}).data?.items.map(rota => rota.name) ?? []
  );
}
