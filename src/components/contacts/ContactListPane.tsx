import { useNavigation } from '@react-navigation/native';
import { formatCount, formatNumber, joinDetails } from '@worksprig/core/common';
import { countContacts, type ContactFilter } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useContacts } from '../../hooks/contacts/useContacts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import {
  Button,
  EmptyState,
  IconButton,
  Page,
  PagedList,
  SearchInput,
  type ListPaneProps,
} from '../ui';
import { ContactFilters } from './ContactFilters';
import { ContactRow } from './ContactRow';

export function ContactListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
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

  const isFiltered = Object.values(filter).some(Boolean);
  const hasNoContacts =
    !isFiltered && contacts.items?.length === 0 && !counts?.total;
  const openForm = () => navigation.navigate('ContactForm');
  const openImport = () => navigation.navigate('NewContactImport');

  return (
    <Page
      title="Contacts"
      subtitle={
        counts?.total
          ? joinDetails(
              formatCount(counts.total, 'person', 'people'),
              `${formatNumber(counts.optedIn)} opted in`,
            )
          : undefined
      }
      layout="fill"
      actions={
        !hasNoContacts && (
          <>
            <IconButton
              icon="tray-arrow-down"
              label="Import contacts"
              onPress={openImport}
            />
            <IconButton
              icon="plus"
              label="Add contact"
              variant="primary"
              onPress={openForm}
            />
          </>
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
        query={contacts}
        renderRow={contact => (
          <ContactRow
            contact={contact}
            isSelected={contact.id === selectedId}
            onPress={() => onOpen(contact.id)}
          />
        )}
        empty={
          hasNoContacts ? (
            <EmptyState
              icon="account-multiple-outline"
              title="No contacts yet"
              message="Add someone, or bring your list from a spreadsheet or another tool."
            >
              <Button label="Add" icon="plus" onPress={openForm} />
              <Button
                label="Import"
                icon="tray-arrow-down"
                variant="secondary"
                onPress={openImport}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="magnify"
              title="Nobody matches"
              message="Try other words, or clear the filters."
            />
          )
        }
      />
    </Page>
  );
}
