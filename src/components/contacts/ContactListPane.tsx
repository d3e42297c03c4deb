import { formatCount, formatNumber, joinDetails } from '@worksprig/core/common';
import { countContacts, type ContactFilter } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useContactPrefetch } from '../../hooks/contacts/useContactPrefetch';
import { useContacts } from '../../hooks/contacts/useContacts';
import { useContactSelection } from '../../hooks/contacts/useContactSelection';
import { useBackButton } from '../../hooks/useBackButton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import {
  Button,
  IconButton,
  Page,
  PagedList,
  SearchInput,
  type ListPaneProps,
} from '../ui';
import { BulkActions } from './BulkActions';
import { ContactFilters } from './ContactFilters';
import { ContactListActions, ContactShortcuts } from './ContactListActions';
import { NoContacts, NoMatchingContacts } from './ContactListEmptyStates';
import { ContactRow } from './ContactRow';

export function ContactListPane({ selectedId, onOpen }: ListPaneProps) {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [pillFilter, setPillFilter] = useState<ContactFilter>({});
  const filter = {
    ...pillFilter,
    q: useDebouncedValue(searchText.trim()) || undefined,
  };
  const contacts = useContacts(filter);
  const counts = useOperationQuery(countContacts, pillFilter, {
    keepsPreviousData: true,
  }).data;
  const { target, ...selection } = useContactSelection(filter, contacts);

  useBackButton(target !== undefined, selection.endSelection);
  useContactPrefetch(contacts.hasNextPage === true);

  const isFiltered = Object.values(filter).some(Boolean);
  const hasNoContacts =
    !isFiltered && contacts.items?.length === 0 && !counts?.total;

  function describeCounts() {
    if (!isOnline) {
      return (
        contacts.items &&
        `${formatCount(contacts.items.length, 'person', 'people')} on this device`
      );
    }
    return counts?.total
      ? joinDetails(
          formatCount(counts.total, 'person', 'people'),
          `${formatNumber(counts.optedIn)} opted in`,
        )
      : undefined;
  }

  const headerProps = target
    ? {
        title: `${formatNumber(target.count)} selected`,
        actions: (
          <>
            <Button
              label="Select all"
              variant="link"
              className="px-2"
              onPress={selection.selectAll}
            />
            <IconButton
              icon="close"
              label="Cancel selection"
              onPress={selection.endSelection}
            />
          </>
        ),
      }
    : {
        title: 'Contacts',
        actions: !hasNoContacts && (
          <ContactListActions
            filter={filter}
            onSelect={selection.startSelection}
          />
        ),
      };

  return (
    <Page
      {...headerProps}
      subtitle={describeCounts()}
      layout="fill"
      footer={
        target && (
          <BulkActions target={target} onDone={selection.endSelection} />
        )
      }
    >
      {!hasNoContacts && (
        <View className="gap-3 px-4 pt-2">
          <SearchInput
            placeholder="Search name, email or phone"
            value={searchText}
            onChange={setSearchText}
          />
          <ContactFilters filter={pillFilter} onChange={setPillFilter} />
        </View>
      )}
      <PagedList
        // A new filter starts at the top of its results.
        key={JSON.stringify(filter)}
        query={contacts}
        header={hasNoContacts || filter.q ? undefined : <ContactShortcuts />}
        renderRow={contact => (
          <ContactRow
            contact={contact}
            isSelected={
              selection.isSelected(contact.id) ?? contact.id === selectedId
            }
            isChecked={selection.isSelected(contact.id)}
            onPress={() =>
              target ? selection.toggleContact(contact.id) : onOpen(contact.id)
            }
            onLongPress={() => selection.toggleContact(contact.id)}
          />
        )}
        empty={hasNoContacts ? <NoContacts /> : <NoMatchingContacts />}
      />
    </Page>
  );
}
