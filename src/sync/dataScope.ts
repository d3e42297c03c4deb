import {
  hashKey,
  onlineManager,
  QueryClient,
  type Query,
} from '@tanstack/react-query';
import {
  ApiError,
  hasStatus,
  isRetryableError,
  NetworkError,
} from '@worksprig/core/client';
import type {
  Operation,
  OperationInput,
  OperationOutput,
} from '@worksprig/core/common';
import type { CallOperation } from '../api/clients';
import { getPagedQueryKey } from '../api/queryKeys';
import { createEditRepository } from '../repositories/editRepository';
import {
  CONTINUATION_SUFFIX,
  createResponseCache,
} from '../repositories/responseCache';
import { KEY_SEPARATOR } from '../repositories/storage';
import type { Services } from '../services/services';
import { startConnectivityMonitor } from './connectivity';
import { createEditQueue } from './editQueue';

// On a poor signal the retries can take most of a minute, which is too long for a skeleton.
const SLOW_RESPONSE_MS = 4000;

export function getCacheName<O extends Operation>(
  operation: O,
  input: OperationInput<O>,
): string {
  const { cursor } = input as { cursor?: string };
  return [
    operation.name,
    hashKey([input]),
    ...(cursor ? [CONTINUATION_SUFFIX] : []),
  ].join(KEY_SEPARATOR);
}

/** The queries, cache and edit queue of one user in one workspace on one server. */
export function createDataScope(
  services: Services,
  userId: string,
  workspaceId: string | undefined,
) {
  const { api, crashReporter } = services;
  const storageScope = [api.serverUrl, userId, workspaceId ?? ''];
  const cache = createResponseCache(storageScope);
  let isStopped = false;
  const queryClient = new QueryClient({
    defaultOptions: {
      // The HTTP client retries, and `readOperation` serves the cache while offline.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      // A paused mutation would fire on reconnect. Only the edit queue may replay.
      mutations: { networkMode: 'always' },
    },
  });

  const call: CallOperation = async (operation, input, options) => {
    try {
      const output = await api.call(operation, input, {
        workspaceId,
        ...options,
      });
      onlineManager.setOnline(true);
      return output;
    } catch (error) {
      if (error instanceof NetworkError) {
        onlineManager.setOnline(false);
      } else if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
      throw error;
    }
  };

  async function readCached<O extends Operation>(
    operation: O,
    input: OperationInput<O>,
    errorIfMissing: unknown,
  ) {
    const cached = operation.output.safeParse(
      await cache.read(getCacheName(operation, input)),
    );
    if (!cached.success) {
      throw errorIfMissing;
    }
    return cached.data as OperationOutput<O>;
  }

  /** Gives a list that has no data yet its cached first page. The request continues, and its response replaces the page. */
  async function showCachedFirstPage<O extends Operation>(
    operation: O,
    input: OperationInput<O>,
  ) {
    const page = operation.output.safeParse(
      await cache.read(getCacheName(operation, input)),
    ).data;
    if (page) {
      queryClient.setQueriesData(
        { queryKey: getPagedQueryKey(operation, input), exact: true },
        (data: unknown) => data ?? { pages: [page], pageParams: [undefined] },
      );
    }
  }

  /** Reads from the server, and from the cache when the server is unreachable. */
  async function readOperation<O extends Operation>(
    operation: O,
    input: OperationInput<O>,
  ): Promise<OperationOutput<O>> {
    if (!onlineManager.isOnline()) {
      return readCached(operation, input, new NetworkError());
    }
    const slowResponseTimer = setTimeout(
      () =>
        showCachedFirstPage(operation, input).catch(crashReporter.recordError),
      SLOW_RESPONSE_MS,
    );
    try {
      const output = await call(operation, input);
      // A response that arrives after sign-out must not refill the cleared cache.
      if (!isStopped) {
        cache
          .write(getCacheName(operation, input), output, input)
          .catch(crashReporter.recordError);
      }
      return output;
    } catch (error) {
      if (isRetryableError(error)) {
        return readCached(operation, input, error);
      }
      if (hasStatus(error, 404)) {
        await cache.remove(getCacheName(operation, input));
      }
      throw error;
    } finally {
      clearTimeout(slowResponseTimer);
    }
  }

  /** Refetches the queries on screen. The others refetch when their screen regains the focus. */
  function refreshQueries(): Promise<void> {
    const predicate = (query: Query) => !query.meta?.isUnaffectedByWrites;
    // Invalidation would reuse a first load in flight, whose response may predate the write.
    queryClient.cancelQueries({
      type: 'active',
      predicate: query => predicate(query) && query.state.data === undefined,
    });
    return queryClient.invalidateQueries({ predicate });
  }

  const editQueue = createEditQueue({
    ...services,
    repository: createEditRepository(storageScope),
    call,
    refreshQueries,
  });

  function startSync(): () => void {
    isStopped = false;
    const stopFunctions = [
      // `refetchOnReconnect` skips a query that is still reading from the cache.
      onlineManager.subscribe(isOnline => isOnline && refreshQueries()),
      startConnectivityMonitor(services),
      editQueue.start(),
    ];
    return () => {
      isStopped = true;
      stopFunctions.forEach(stop => stop());
      queryClient.clear();
    };
  }

  return {
    queryClient,
    cache,
    editQueue,
    call,
    read: readOperation,
    refreshQueries,
    start: startSync,
  };
}

export type DataScope = ReturnType<typeof createDataScope>;
