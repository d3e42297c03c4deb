import { useCallback } from 'react';
import type { CallOperation } from '../api/clients';
import { useDataScope } from '../context/DataScopeProvider';

/** Calls an operation in the current workspace. A write then refreshes the queries on screen. */
export function useApiCall(): CallOperation {
  const { call, refreshQueries } = useDataScope();
  return useCallback<CallOperation>(
    async (operation, input, options) => {
      try {
        return await call(operation, input, options);
      } finally {
        // A failed write, such as a 409, often means that the data on screen is stale.
        if (operation.effect !== 'read') {
          refreshQueries();
        }
      }
    },
    [call, refreshQueries],
  );
}
