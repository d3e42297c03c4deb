import { skipToken, useQuery } from '@tanstack/react-query';
import { useDataScope } from '../../context/DataScopeProvider';
import {
  readCachedContacts,
  type CachedContacts,
} from '../../repositories/cachedContacts';
import { useIsOnline } from '../useIsOnline';

/** Read once each time the server becomes unreachable. Null while online or when nothing is cached; undefined while loading. */
export function useCachedContacts(): CachedContacts | null | undefined {
  const { cache } = useDataScope();
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    queryKey: ['cachedContacts', isOnline],
    queryFn: isOnline
      ? skipToken
      : async () => (await readCachedContacts(cache)) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  return isOnline || isError ? null : data;
}
