import { LIMITS } from '@worksprig/core/common';
import {
  createSavedColor,
  deleteSavedColor,
  listSavedColors,
} from '@worksprig/core/designs';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOperationQuery } from '../useOperationQuery';

export function useSavedColors() {
  const call = useApiCall();
  const records =
    useOperationQuery(listSavedColors, { limit: LIMITS.pageSize }).data
      ?.items ?? [];

  const toggleSavedColor = useAction((color: string) => {
    const record = records.find(candidate => candidate.color === color);
    return record
      ? call(deleteSavedColor, { id: record.id })
      : call(createSavedColor, { color });
  });

  return { savedColors: records.map(record => record.color), toggleSavedColor };
}
