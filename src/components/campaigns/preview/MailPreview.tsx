import { previewCampaign } from '@worksprig/core/campaigns';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import { Avatar, Pill, PillRow, QueryView, Text } from '../../ui';
import { TestSendSheet } from './TestSendSheet';

/** The mail as the server renders it, under the line that an inbox would show. Fills its parent. */
export function MailPreview({ campaignId }: { campaignId: string }) {
  const { PagePreview } = useServices();
  const [contact, setContact] = useState<Contact>();
  const [openSheet, setOpenSheet] = useState<'contact' | 'test'>();
  const closeSheet = () => setOpenSheet(undefined);
  const preview = useOperationQuery(
    previewCampaign,
    { id: campaignId, contactId: contact?.id },
    { keepsPreviousData: true, isCached: !contact },
  );

  return (
    <View className="flex-1 gap-3">
      <PillRow>
        <Pill
          label={contact ? `As ${getContactName(contact)}` : 'View as'}
          icon="account-outline"
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('contact')}
        />
        <Pill
          label="Send a test"
          icon="email-fast-outline"
          onPress={() => setOpenSheet('test')}
        />
      </PillRow>
      <QueryView query={preview}>
        {({ senderName, subject, previewText, html }) => (
          <View className="flex-1 overflow-hidden rounded-xl border border-line">
            <View className="flex-row items-center gap-3 border-b border-line bg-surface px-3.5 py-2.5">
              <Avatar name={senderName} />
              <View className="flex-1">
                <Text variant="label" numberOfLines={1}>
                  {senderName}
                </Text>
                <Text variant="small" numberOfLines={2}>
                  {subject || 'No subject yet'}
                </Text>
                {previewText ? (
                  <Text variant="small" tone="muted" numberOfLines={1}>
                    {previewText}
                  </Text>
                ) : null}
              </View>
            </View>
            <PagePreview title="Email preview" source={{ html }} />
          </View>
        )}
      </QueryView>
      {openSheet === 'contact' && (
        <ContactPickerSheet
          title="View as"
          onSelect={setContact}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'test' && (
        <TestSendSheet
          campaignId={campaignId}
          contactId={contact?.id}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
