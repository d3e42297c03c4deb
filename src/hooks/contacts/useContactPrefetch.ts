import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '@worksprig/core/common';
import { listContacts } from '@worksprig/core/contacts';
import { useDataScope } from '../../context/DataScopeProvider';
import { writePrefetchedPage } from '../../repositories/cachedContacts';

const MAX_PAGE_COUNT = 10;
const MIN_INTERVAL_MS = 30 * 60_000;

/** Caches the newest 2,000 contacts, so that offline search also finds those that were never scrolled to. */
export function useContactPrefetch(isEnabled: boolean): void {
  const { call, cache } = useDataScope();
  useQuery({
    queryKey: ['contactPrefetch'],
    enabled: isEnabled,
    staleTime: MIN_INTERVAL_MS,
    meta: { isUnaffectedByWrites: true },
    async queryFn({ signal }) {
      let cursor: string | undefined;
      for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
        const input = { limit: LIMITS.pageSize, cursor };
        const page = await call(listContacts, input);
        // Sign-out aborts the signal, and the cleared cache must stay empty.
        if (signal.aborted) {
          break;
        }
        await writePrefetchedPage(cache, pageIndex, input, page);
        if (!page.nextCursor) {
          break;
        }
        cursor = page.nextCursor;
      }
      return null;
    },
  });
}
