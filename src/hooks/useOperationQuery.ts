import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type {
  Operation,
  OperationInput,
  OperationOutput,
  ResultPage,
} from '@worksprig/core/common';
import { useContext, useMemo } from 'react';
import type * as z from 'zod';
import { getPagedQueryKey, getQueryKey } from '../api/queryKeys';
import { useDataScope } from '../context/DataScopeProvider';
import { IsScreenFocusedContext } from '../context/IsScreenFocusedContext';

interface CacheOptions {
  /** Set to false for searches and live previews, which are not worth keeping offline. */
  isCached?: boolean;
  /** Keeps the last result on screen while a new input loads. */
  keepsPreviousData?: boolean;
}

type QueryOptions<Output> = CacheOptions &
  Pick<UseQueryOptions<Output>, 'refetchInterval' | 'staleTime' | 'meta'>;
type PagedOperation = Operation<z.ZodObject, z.ZodType<ResultPage<unknown>>>;

/** Runs a read operation. An undefined `input` disables the query. */
export function useOperationQuery<O extends Operation>(
  operation: O,
  input: OperationInput<O> | undefined,
  {
    isCached = true,
    keepsPreviousData,
    ...options
  }: QueryOptions<OperationOutput<O>> = {},
) {
  const { read, call } = useDataScope();
  const fetchOutput = isCached ? read : call;
  return useQuery<OperationOutput<O>>({
    queryKey: getQueryKey(operation, input),
    queryFn: input ? () => fetchOutput(operation, input) : skipToken,
    subscribed: useContext(IsScreenFocusedContext),
    placeholderData: keepsPreviousData
      ? previousData => previousData
      : undefined,
    ...options,
  });
}

/** What `PagedList` needs. `items` is undefined until the first page has loaded. */
export interface PagedQuery<Item> {
  items: Item[] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
  hasNextPage?: boolean;
  loadNextPage?(): void;
}

export function usePagedQuery<O extends PagedOperation>(
  operation: O,
  input: OperationInput<O>,
  {
    isCached = true,
    keepsPreviousData,
    refetchInterval,
  }: CacheOptions & { refetchInterval?: number | false } = {},
): PagedQuery<OperationOutput<O>['items'][number]> {
  const { read, call } = useDataScope();
  const fetchPage = isCached ? read : call;
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: getPagedQueryKey(operation, input),
      queryFn: ({ pageParam }): Promise<ResultPage<unknown>> =>
        fetchPage(operation, { ...input, cursor: pageParam }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextCursor,
      subscribed: useContext(IsScreenFocusedContext),
      placeholderData: keepsPreviousData
        ? previousData => previousData
        : undefined,
      refetchInterval,
    },
  );
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  return {
    items,
    error,
    refetch,
    hasNextPage,
    loadNextPage: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
  };
}
