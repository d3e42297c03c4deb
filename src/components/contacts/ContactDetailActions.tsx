import { useNavigation } from '@react-navigation/native';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useState } from 'react';
import { useContactEdits } from '../../hooks/contacts/useContactEdits';
import { useAction } from '../../hooks/useAction';
import { useIsWide } from '../../hooks/useIsWide';
import { ActionMenu, Button, IconButton, showToast, useConfirm } from '../ui';
import { ContactPickerSheet } from './ContactPickerSheet';
import { MergeSheet } from './MergeSheet';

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
  const isWide = useIsWide();
  const { removeContact } = useContactEdits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [otherContact, setOtherContact] = useState<Contact>();
  const name = getContactName(contact);

  const deleteContact = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Their details, follow-ups and history are erased for good. If they unsubscribed, they stay unsubscribed.',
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
      {isWide ? (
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
