import { joinDetails } from '@worksprig/core/common';
import {
  CONSENT_LABELS,
  getContactName,
  mergeContacts,
  type Contact,
} from '@worksprig/core/contacts';
import { View } from 'react-native';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import { FormSheet, Icon, Notice, showToast, Text, Touchable } from '../ui';

interface MergeSheetProps {
  contacts: [Contact, Contact];
  onMerged(keptId: string): void;
  onClose(): void;
}

export function MergeSheet({ contacts, onMerged, onClose }: MergeSheetProps) {
  const call = useApiCall();
  const [first, second] = contacts;
  const getOtherContact = (id: string) => (id === first.id ? second : first);
  const form = useForm({
    schema: mergeContacts.input,
    initialValues: { id: first.id, duplicateId: second.id },
    async onSubmit(input) {
      await call(mergeContacts, input);
      showToast('Contacts merged');
      onMerged(input.id);
    },
  });
  const duplicate = getOtherContact(form.values.id);

  return (
    <FormSheet
      form={form}
      title="Merge contacts"
      submitLabel="Merge"
      operation={mergeContacts}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Address to keep" className="gap-2">
        <Text variant="label">Address to keep</Text>
        {contacts.map(contact => {
          const isKept = contact !== duplicate;
          return (
            <Touchable
              key={contact.id}
              role="radio"
              aria-checked={isKept}
              onPress={() =>
                form.setValues({
                  id: contact.id,
                  duplicateId: getOtherContact(contact.id).id,
                })
              }
              className={`flex-row items-center gap-3 rounded-xl border bg-surface p-3 ${isKept ? 'border-action' : 'border-line'}`}
            >
              <Icon
                name={isKept ? 'check-circle' : 'circle-outline'}
                tone={isKept ? 'action' : 'muted'}
              />
              <View className="flex-1">
                <Text variant="label">{contact.email}</Text>
                <Text variant="small" tone="muted">
                  {joinDetails(
                    getContactName(contact),
                    CONSENT_LABELS[contact.consent],
                  )}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="small" tone="secondary">
        Tags, notes, follow-ups and history are combined, and details that
        differ are added to the notes. The address you keep also keeps its own
        consent. This can’t be undone.
      </Text>
      {duplicate.consent === 'unsubscribed' && (
        <Notice
          status="warning"
          message={`${duplicate.email} unsubscribed, and stays unsubscribed if it’s added again.`}
        />
      )}
      {form.errors.duplicateId ? (
        <Notice status="danger" message={form.errors.duplicateId} />
      ) : null}
    </FormSheet>
  );
}
