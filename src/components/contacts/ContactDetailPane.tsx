import { joinDetails } from '@worksprig/core/common';
import { getContactName } from '@worksprig/core/contacts';
import { View } from 'react-native';
import {
  useContact,
  useIsUnsyncedContact,
} from '../../hooks/contacts/useContacts';
import { useIsWide } from '../../hooks/useIsWide';
import { Avatar, Notice, Page, QueryView, type DetailPaneProps } from '../ui';
import { BounceNotice, ConsentCard } from './ConsentCard';
import { ContactActionPills } from './ContactActionPills';
import { ContactDetailActions } from './ContactDetailActions';
import { ContactFieldsCard } from './ContactFieldsCard';
import { ContactTimeline } from './ContactTimeline';
import { ContactFollowUpsCard } from './followUps/ContactFollowUpsCard';

const HALF_WIDTH_CARD_CLASS = 'min-w-64 flex-1';

export function ContactDetailPane({ id, onClose }: DetailPaneProps) {
  const isWide = useIsWide();
  const isUnsynced = useIsUnsyncedContact(id);
  return (
    <QueryView query={useContact(id)} pageTitle="Contact">
      {contact => (
        <Page
          title={getContactName(contact)}
          subtitle={joinDetails(contact.email, isWide && contact.phone)}
          leading={isWide && <Avatar name={getContactName(contact)} isLarge />}
          actions={
            <ContactDetailActions
              contact={contact}
              canMerge={!isUnsynced}
              onDeleted={onClose}
            />
          }
        >
          {isUnsynced ? (
            <Notice message="This contact is saved on this device. Follow-ups and the timeline appear once it has synced." />
          ) : (
            <ContactActionPills contact={contact} />
          )}
          <BounceNotice bounceCount={contact.bounceCount} />
          <View className="flex-row flex-wrap gap-3">
            <ConsentCard
              contact={contact}
              hasHistory={!isUnsynced}
              className={HALF_WIDTH_CARD_CLASS}
            />
            {!isUnsynced && (
              <ContactFollowUpsCard
                contactId={id}
                className={HALF_WIDTH_CARD_CLASS}
              />
            )}
          </View>
          <ContactFieldsCard contact={contact} />
          {!isUnsynced && <ContactTimeline contactId={id} />}
        </Page>
      )}
    </QueryView>
  );
}
