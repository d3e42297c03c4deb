import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import {
  CONSENT_LABELS,
  getContactName,
  type Contact,
} from '@worksprig/core/contacts';
import { useContactEdits } from '../../hooks/contacts/useContactEdits';
import { useContact } from '../../hooks/contacts/useContacts';
import { useAction } from '../../hooks/useAction';
import { formatDateTime } from '../../utils/dates';
import {
  ActionMenu,
  Badge,
  Card,
  IconButton,
  Page,
  QueryView,
  Text,
  useConfirm,
  type DetailPaneProps,
} from '../ui';
import { CONSENT_STATUSES } from './consentStatus';
import { ContactTimeline } from './ContactTimeline';

export function ContactDetailPane({ id, onClose }: DetailPaneProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { removeContact } = useContactEdits();
  const deleteContact = useAction(async (contact: Contact) => {
    const title = `Delete ${getContactName(contact)}?`;
    if (
      await confirm({
        title,
        message: 'This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await removeContact(contact);
      onClose();
    }
  });

  return (
    <QueryView query={useContact(id)} pageTitle="Contact">
      {contact => (
        <Page
          title={getContactName(contact)}
          subtitle={joinDetails(contact.email, contact.phone)}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                label="Edit"
                onPress={() => navigation.navigate('ContactForm', { id })}
              />
              <ActionMenu
                title={getContactName(contact)}
                actions={[
                  {
                    label: 'Delete',
                    icon: 'trash-can-outline',
                    isDestructive: true,
                    onPress: () => deleteContact.run(contact),
                  },
                ]}
              />
            </>
          }
        >
          <Card
            overline="Consent"
            action={
              <Badge
                label={CONSENT_LABELS[contact.consent]}
                status={CONSENT_STATUSES[contact.consent]}
              />
            }
          >
            <Text variant="label">
              {contact.consentSource || 'No consent recorded'}
            </Text>
            {contact.consentAt ? (
              <Text variant="small" tone="muted">
                {formatDateTime(contact.consentAt)}
              </Text>
            ) : null}
          </Card>
          <ContactTimeline contactId={id} />
        </Page>
      )}
    </QueryView>
  );
}
