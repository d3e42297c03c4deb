import {
  MAX_SEARCH_LIMIT,
  searchWorkspace,
  type SearchType,
} from '@worksprig/core/search';
import { useDebouncedValue } from '../useDebouncedValue';
import { useOperationQuery } from '../useOperationQuery';

/** `query` keeps the previous results while new ones load. `currentResults` is empty until they have. */
export function useSearch(text: string, type: SearchType | undefined) {
  const q = useDebouncedValue(text.trim());
  const input = type ? { q, type, limit: MAX_SEARCH_LIMIT } : { q };
  const query = useOperationQuery(searchWorkspace, q ? input : undefined, {
    isCached: false,
    keepsPreviousData: true,
  });
  const isCurrent = q === text.trim() && !query.isPlaceholderData;
  return {
    query,
    currentResults: isCurrent && query.data ? query.data.items : [],
  };
}
