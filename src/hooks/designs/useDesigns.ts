import { matchesSearch } from '@worksprig/core/common';
import {
  createDesign,
  getDesign,
  listDesigns,
  type Design,
  type DesignSummary,
} from '@worksprig/core/designs';
import { useEffect, useMemo } from 'react';
import { getQueryKey } from '../../api/queryKeys';
import { useDataScope } from '../../context/DataScopeProvider';
import { useEditQueueState } from '../useEditQueue';
import { useIsOnline } from '../useIsOnline';
import {
  useOperationQuery,
  usePagedQuery,
  type PagedQuery,
} from '../useOperationQuery';
import { applyLocalEdits, applyLocalEditsToList } from './localDesignEdits';

const PREFETCHED_DESIGN_COUNT = 20;

/** Keeps the latest version of the first designs on the device, so that they open offline. */
function useDesignPrefetch(summaries: DesignSummary[] | undefined): void {
  const { queryClient, read } = useDataScope();
  useEffect(() => {
    for (const { id, version } of summaries?.slice(
      0,
      PREFETCHED_DESIGN_COUNT,
    ) ?? []) {
      queryClient.prefetchQuery({
        queryKey: ['prefetched-design', id, version],
        async queryFn() {
          await queryClient.fetchQuery({
            queryKey: getQueryKey(getDesign, { id }),
            queryFn: () => read(getDesign, { id }),
          });
          return version;
        },
        staleTime: Infinity,
        meta: { isUnaffectedByWrites: true },
      });
    }
  }, [summaries, queryClient, read]);
}

export function useDesigns({
  q,
  kind,
}: {
  q?: string;
  kind?: Design['kind'];
}): PagedQuery<DesignSummary> {
  const queueState = useEditQueueState();
  // Offline, the cached full list is filtered below.
  const serverFilter = useIsOnline() ? { q, kind } : {};
  const query = usePagedQuery(listDesigns, serverFilter, {
    isCached: !serverFilter.q && !serverFilter.kind,
    keepsPreviousData: true,
  });
  useDesignPrefetch(query.items);

  const items = useMemo(
    () =>
      query.items &&
      applyLocalEditsToList(query.items, queueState).filter(
        design =>
          matchesSearch(design.title, q ?? '') &&
          (!kind || design.kind === kind),
      ),
    [query.items, queueState, q, kind],
  );
  return { ...query, items };
}

export function useDesign(id: string) {
  const { queryClient, editQueue } = useDataScope();
  const queueState = useEditQueueState();
  const pendingEdits = queueState.pendingEdits.filter(
    edit => edit.recordId === id,
  );
  const isOnServer = !pendingEdits.some(
    edit => edit.operationName === createDesign.name,
  );
  const { data, error, refetch } = useOperationQuery(
    getDesign,
    isOnServer ? { id } : undefined,
  );

  // The queue may drop an accepted creation before the first read returns, which would close the editor.
  useEffect(
    () =>
      editQueue.subscribe(() => {
        const creation = editQueue
          .getState()
          .acceptedEdits.find(
            edit =>
              edit.recordId === id && edit.operationName === createDesign.name,
          );
        const queryKey = getQueryKey(getDesign, { id });
        if (creation && !queryClient.getQueryData(queryKey)) {
          queryClient.setQueryData(queryKey, creation.output);
        }
      }),
    [editQueue, queryClient, id],
  );

  const design = useMemo<Design | undefined>(
    () => applyLocalEdits(id, data, queueState),
    [id, data, queueState],
  );
  // Unsaved work stays on screen when the design has been deleted elsewhere.
  return {
    data: design,
    error: design && pendingEdits.length > 0 ? undefined : error,
    refetch,
  };
}
