import {
  countContacts,
  type Contact,
  type ContactFilter,
  type ContactSelection,
} from '@worksprig/core/contacts';
import { useState } from 'react';
import { useOperationQuery, type PagedQuery } from '../useOperationQuery';

interface SelectionState {
  ids: ReadonlySet<string>;
  /** Set by "Select all" on a list with unloaded pages. It applies only while the filter is unchanged. */
  filterJson?: string;
}

export interface BulkTarget {
  select: ContactSelection;
  count: number;
}

export function useContactSelection(
  filter: ContactFilter,
  contacts: PagedQuery<Contact>,
) {
  const [state, setState] = useState<SelectionState>();
  const filterJson = JSON.stringify(filter);
  const selectsFilter = state?.filterJson === filterJson;
  const matchCount = useOperationQuery(
    countContacts,
    selectsFilter ? filter : undefined,
    { isCached: false },
  ).data?.total;
  const listLoadedIds = () => contacts.items?.map(({ id }) => id) ?? [];

  const target: BulkTarget | undefined =
    state &&
    (selectsFilter
      ? { select: { ...filter, all: true }, count: matchCount ?? 0 }
      : { select: { ids: [...state.ids] }, count: state.ids.size });

  return {
    /** Undefined unless the list is in selection mode. */
    target,
    isSelected: (id: string) => state && (selectsFilter || state.ids.has(id)),
    startSelection: () => setState({ ids: new Set() }),
    endSelection: () => setState(undefined),
    selectAll: () =>
      setState(
        contacts.hasNextPage
          ? { ids: new Set(), filterJson }
          : { ids: new Set(listLoadedIds()) },
      ),
    toggleContact(id: string) {
      const ids = new Set(selectsFilter ? listLoadedIds() : state?.ids);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      setState({ ids });
    },
  };
}
