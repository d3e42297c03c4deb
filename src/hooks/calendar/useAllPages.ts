import { useEffect } from 'react';
import type { PagedQuery } from '../useOperationQuery';

/** Loads every page of `query`, for a grid that has no end to scroll to. */
export function useAllPages<Item>(query: PagedQuery<Item>) {
  const { items, error, refetch, hasNextPage, loadNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !error) {
      loadNextPage?.();
    }
  }, [hasNextPage, error, loadNextPage]);
  return { data: items, error, refetch };
}
