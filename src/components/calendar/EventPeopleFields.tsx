import type { EventDetail } from '@worksprig/core/calendar';
import { formatCount } from '@worksprig/core/common';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { ContactPickerSheet } from '../contacts/ContactPickerSheet';
import {
  Button,
  FieldFrame,
  IconButton,
  OptionSheet,
  Pill,
  SelectButton,
  SelectField,
} from '../ui';

const MAX_PILL_COUNT = 8;

interface ContactFieldProps {
  namesById: ReadonlyMap<string, string>;
  onPick(contact: Contact): void;
}

function AttendingContactsField({ namesById, onPick }: ContactFieldProps) {
  const { value: attendeeIds, setValue } =
    useFormField<string[]>('attendeeIds');
  const [openSheet, setOpenSheet] = useState<'picker' | 'list'>();
  const closeSheet = () => setOpenSheet(undefined);
  const contactIds = attendeeIds.filter(id => namesById.has(id));
  const toggleAttendee = (id: string) =>
    setValue(
      attendeeIds.includes(id)
        ? attendeeIds.filter(other => other !== id)
        : [...attendeeIds, id],
    );

  return (
    <FieldFrame label="Contacts attending">
      <View className="flex-row flex-wrap gap-2">
        {contactIds.length > MAX_PILL_COUNT ? (
          <Pill
            label={formatCount(contactIds.length, 'contact')}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('list')}
          />
        ) : (
          contactIds.map(id => (
            <Pill
              key={id}
              label={namesById.get(id) ?? ''}
              accessibilityLabel={`Remove ${namesById.get(id)}`}
              trailingIcon="close"
              onPress={() => toggleAttendee(id)}
            />
          ))
        )}
        <Pill
          label="Add contact"
          icon="plus"
          onPress={() => setOpenSheet('picker')}
        />
      </View>
      {openSheet === 'picker' && (
        <ContactPickerSheet
          onClose={closeSheet}
          onSelect={contact => {
            onPick(contact);
            setValue([...new Set([...attendeeIds, contact.id])]);
          }}
        />
      )}
      {openSheet === 'list' && (
        <OptionSheet
          title="Contacts attending"
          options={Array.from(namesById, ([value, label]) => ({
            value,
            label,
          }))}
          selectedValues={contactIds}
          onSelect={toggleAttendee}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        />
      )}
    </FieldFrame>
  );
}

function SubjectContactField({ namesById, onPick }: ContactFieldProps) {
  const { value, error, setValue } = useFormField<string | null>('contactId');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame
      label="Contact"
      hint="Who this event is about. It appears on their timeline."
      error={error}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SelectButton
            label="Contact"
            text={value ? namesById.get(value) : undefined}
            placeholder="None"
            onPress={() => setIsOpen(true)}
          />
        </View>
        {value ? (
          <IconButton
            icon="close"
            label="Clear contact"
            variant="plain"
            onPress={() => setValue(null)}
          />
        ) : null}
      </View>
      {isOpen && (
        <ContactPickerSheet
          onClose={() => setIsOpen(false)}
          onSelect={contact => {
            onPick(contact);
            setValue(contact.id);
          }}
        />
      )}
    </FieldFrame>
  );
}

export function EventPeopleFields({
  initialContacts,
}: {
  initialContacts: EventDetail['contacts'];
}) {
  const [namesById, setNamesById] = useState(
    () => new Map(initialContacts.map(({ id, name }) => [id, name])),
  );
  const storeName = (contact: Contact) =>
    setNamesById(new Map(namesById).set(contact.id, getContactName(contact)));
  return (
    <>
      <SelectField
        isMultiple
        name="attendeeIds"
        label="Members attending"
        placeholder="None"
        options={useMembers().options}
      />
      <AttendingContactsField namesById={namesById} onPick={storeName} />
      <SubjectContactField namesById={namesById} onPick={storeName} />
    </>
  );
}
