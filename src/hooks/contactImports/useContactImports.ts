import {
  getContactImport,
  listContactImports,
  type ContactImport,
} from '@worksprig/core/contactImports';
import { useState } from 'react';
import { useOperationQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 1000;
const RECENT_IMPORT_COUNT = 20;

export function useRecentImports() {
  return useOperationQuery(
    listContactImports,
    { limit: RECENT_IMPORT_COUNT },
    {
      refetchInterval: ({ state }) =>
        state.data?.items.some(({ status }) => status === 'running') &&
        POLL_INTERVAL_MS,
    },
  );
}

/** `showStartedImport` replaces the draft at once, without waiting for the next read. */
export function useContactImport(id: string) {
  const [startedImport, showStartedImport] = useState<ContactImport>();
  const { data, error, refetch } = useOperationQuery(
    getContactImport,
    { id },
    {
      refetchInterval: ({ state }) =>
        state.data?.status === 'running' && POLL_INTERVAL_MS,
    },
  );
  const isStale = data?.status === 'draft' && startedImport?.id === id;
  return {
    query: { data: isStale ? startedImport : data, error, refetch },
    showStartedImport,
  };
}
