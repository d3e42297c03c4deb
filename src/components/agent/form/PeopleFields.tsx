import type { StepReference } from '@worksprig/core/agent';
import { getContact, getContactName } from '@worksprig/core/contacts';
import { useState } from 'react';
import { useFormField } from '../../../hooks/useFormField';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { useMembers } from '../../../hooks/workspaces/useMembers';
import { EventPeopleFields } from '../../calendar/EventPeopleFields';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import {
  FieldFrame,
  SelectButton,
  SelectField,
  type FieldProps,
} from '../../ui';

export function MemberField(props: FieldProps) {
  return <SelectField {...props} options={useMembers().options} />;
}

export function AttendeesField({
  references,
}: {
  references: StepReference[];
}) {
  return (
    <EventPeopleFields
      initialContacts={references.filter(reference => reference.isContact)}
    />
  );
}

export function ContactField({ name, label }: FieldProps) {
  const { value: id, error, setValue } = useFormField<string | null>(name);
  const contact = useOperationQuery(getContact, id ? { id } : undefined).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FieldFrame label={label} error={error}>
      <SelectButton
        label={label}
        text={contact && getContactName(contact)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ContactPickerSheet
          onSelect={selected => setValue(selected.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
