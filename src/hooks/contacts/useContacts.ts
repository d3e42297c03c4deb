import { LIMITS } from '@worksprig/core/common';
import {
  getContact,
  listContacts,
  listContactTags,
  listSegments,
  type ContactFilter,
} from '@worksprig/core/contacts';
import type { Option } from '../../services/components';
import { useOperationQuery, usePagedQuery } from '../useOperationQuery';

export function useContacts(filter: ContactFilter) {
  return usePagedQuery(listContacts, filter, {
    isCached: !filter.q,
    keepsPreviousData: true,
  });
}

export function useContact(id: string | null | undefined) {
  return useOperationQuery(getContact, id ? { id } : undefined);
}

export function useTags(): string[] {
  return (
    useOperationQuery(listContactTags, {}).data?.items.map(item => item.tag) ??
    []
  );
}

export function useSegmentOptions(): Option[] {
  const segments =
    useOperationQuery(listSegments, { limit: LIMITS.pageSize }).data?.items ??
    [];
  return segments.map(segment => ({ value: segment.id, label: segment.name }));
}
