import { useNavigation } from '@react-navigation/native';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useContactEdits } from '../../hooks/contacts/useContactEdits';
import { useAction } from '../../hooks/useAction';
import { ActionMenu, Button, IconButton, showToast, useConfirm } from '../ui';
import { ContactPickerSheet } from './ContactPickerSheet';
import { MergeSheet } from './MergeSheet';

// In a narrower window the label would leave too little of the pane for the name.
const EDIT_LABEL_MIN_WIDTH = 1100;

interface ContactDetailActionsProps {
  contact: Contact;
  canMerge: boolean;
  /** Also called after `contact` has been merged into another. */
  onDeleted(): void;
}

export function ContactDetailActions({
  contact,
  canMerge,
  onDeleted,
}: ContactDetailActionsProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showsEditLabel = useWindowDimensions().width >= EDIT_LABEL_MIN_WIDTH;
  const { removeContact } = useContactEdits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [otherContact, setOtherContact] = useState<Contact>();
  const name = getContactName(contact);

  const deleteContact = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Their details, follow-ups and history are erased for good, and upcoming bookings are cancelled. If they unsubscribed, they stay unsubscribed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeContact(contact);
      showToast('Contact deleted');
      onDeleted();
    }
  });

  const editButtonProps = {
    icon: 'pencil-outline',
    label: 'Edit',
    onPress: () => navigation.navigate('ContactForm', { id: contact.id }),
  } as const;

  return (
    <>
      {showsEditLabel ? (
        <Button variant="secondary" {...editButtonProps} />
      ) : (
        <IconButton {...editButtonProps} />
      )}
      <ActionMenu
        title={name}
        actions={[
          canMerge && {
            label: 'Merge with a duplicate',
            icon: 'call-merge',
            onPress: () => setIsPickerOpen(true),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteContact.run,
          },
        ]}
      />
      {isPickerOpen && (
        <ContactPickerSheet
          title="Choose the duplicate"
          excludedId={contact.id}
          onSelect={setOtherContact}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {otherContact && (
        <MergeSheet
          contacts={[contact, otherContact]}
          onClose={() => setOtherContact(undefined)}
          onMerged={keptId =>
            keptId === contact.id ? setOtherContact(undefined) : onDeleted()
          }
        />
      )}
    </>
  );
}
