import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useState } from 'react';
import { useContacts } from '../../hooks/contacts/useContacts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  Avatar,
  QueryView,
  Row,
  RowGroup,
  SearchInput,
  Sheet,
  Text,
} from '../ui';

const MAX_VISIBLE_CONTACT_COUNT = 30;

interface ContactPickerSheetProps {
  title?: string;
  excludedId?: string;
  /** The sheet closes after it. */
  onSelect(contact: Contact): void;
  onClose(): void;
}

export function ContactPickerSheet({
  title = 'Choose a contact',
  excludedId,
  onSelect,
  onClose,
}: ContactPickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const contacts = useContacts({
    q: useDebouncedValue(searchText.trim()) || undefined,
  });

  function selectContact(contact: Contact) {
    onSelect(contact);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchInput
        placeholder="Search contacts"
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView
        query={{
          ...contacts,
          data: contacts.items?.filter(({ id }) => id !== excludedId),
        }}
      >
        {items => (
          <RowGroup>
            {items.length === 0 && <Text tone="muted">No contacts found.</Text>}
            {items.slice(0, MAX_VISIBLE_CONTACT_COUNT).map(contact => (
              <Row
                key={contact.id}
                title={getContactName(contact)}
                subtitle={contact.email}
                leading={<Avatar name={getContactName(contact)} />}
                onPress={() => selectContact(contact)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
