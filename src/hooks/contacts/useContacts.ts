import { LIMITS } from '@worksprig/core/common';
import {
  applyContactEdits,
  createContact,
  createContactMatcher,
  getContact,
  listContacts,
  listContactTags,
  listCustomFields,
  listSegments,
  matchesSegment,
  type Contact,
  type ContactFilter,
} from '@worksprig/core/contacts';
import { useMemo } from 'react';
import type { Option } from '../../services/components';
import { useEditQueueState, useLocalEdits } from '../useEditQueue';
import {
  useOperationQuery,
  usePagedQuery,
  type PagedQuery,
} from '../useOperationQuery';
import { useCachedContacts } from './useCachedContacts';

export const ALL_SEGMENTS_INPUT = { limit: LIMITS.pageSize };

/** The server's list, or offline every cached contact, with the queued edits applied. */
export function useContacts(filter: ContactFilter): PagedQuery<Contact> {
  const { q, tag, consent, segmentId } = filter;
  const query = usePagedQuery(listContacts, filter, {
    isCached: !q,
    keepsPreviousData: true,
  });
  const cached = useCachedContacts();
  const edits = useLocalEdits();
  const segments = useOperationQuery(
    listSegments,
    segmentId ? ALL_SEGMENTS_INPUT : undefined,
  ).data?.items;

  const items = useMemo(() => {
    const contacts = cached?.contacts ?? query.items;
    if (!cached && edits.length === 0) {
      return contacts;
    }
    const serverMatches = new Set(cached ? [] : contacts);
    const matchesFilter = createContactMatcher({ q, tag, consent });
    const segment = segments?.find(({ id }) => id === segmentId);
    const segmentContactIds = cached
      ? cached.contactIdsBySegmentId.get(segmentId ?? '')
      : new Set(contacts?.map(({ id }) => id));
    const isInSegment = (contact: Contact) =>
      !segmentId ||
      ((segment && matchesSegment(contact, segment)) ??
        segmentContactIds?.has(contact.id));
    const matches = applyContactEdits(contacts ?? [], edits).filter(
      contact =>
        serverMatches.has(contact) ||
        (matchesFilter(contact) && isInSegment(contact)),
    );
    return contacts || matches.length > 0 ? matches : undefined;
  }, [query.items, cached, edits, segments, q, tag, consent, segmentId]);

  return cached
    ? { items, error: null, refetch: query.refetch }
    : { ...query, items };
}

/** Whether the contact exists only in the edit queue so far. */
export function useIsUnsyncedContact(id: string | null | undefined): boolean {
  return useEditQueueState().pendingEdits.some(
    edit => edit.recordId === id && edit.operationName === createContact.name,
  );
}

export function useContact(id: string | null | undefined) {
  const isUnsynced = useIsUnsyncedContact(id);
  const query = useOperationQuery(
    getContact,
    id && !isUnsynced ? { id } : undefined,
  );
  const cached = useCachedContacts();
  const edits = useLocalEdits();

  const data = useMemo(() => {
    const isRequested = (contact: Contact) => contact.id === id;
    const stored = cached?.contacts.find(isRequested) ?? query.data;
    // A contact with a queued deletion stays readable, so that its screen can close without an error.
    return (
      applyContactEdits(stored ? [stored] : [], edits).find(isRequested) ??
      stored
    );
  }, [id, cached, query.data, edits]);

  return {
    data,
    error: cached === undefined ? null : query.error,
    refetch: query.refetch,
  };
}

/** The tags in use, most frequent first, then those that only a queued edit has. */
export function useTags(): string[] {
  const serverTags =
    useOperationQuery(listContactTags, {}).data?.items.map(item => item.tag) ??
    [];
  const queuedTags = useLocalEdits()
    .filter(edit => edit.operationName.startsWith('contacts_'))
    .flatMap(({ input }) => (input.tags ?? input.add ?? []) as string[]);
  return [...new Set([...serverTags, ...queuedTags])];
}

export function useCustomFieldNames(): string[] {
  return (
    useOperationQuery(listCustomFields, {}).data?.items.map(
      item => item.name,
    ) ?? []
  );
}

export function useSegmentOptions(): Option[] {
  const segments =
    useOperationQuery(listSegments, ALL_SEGMENTS_INPUT).data?.items ?? [];
  return segments.map(segment => ({ value: segment.id, label: segment.name }));
}
