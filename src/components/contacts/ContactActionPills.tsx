import { useNavigation } from '@react-navigation/native';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { Pill } from '../ui';
import { FollowUpSheet } from './followUps/FollowUpSheet';

export function ContactActionPills({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);
  const contactId = contact.id;
  const contactName = getContactName(contact);

  function openAgent() {
    const prompt = `For ${contactName} (${contact.email}), `;
    navigation.navigate(
      'Tabs',
      { screen: 'Agent', params: { prompt } },
      { pop: true },
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Pill
        label="Follow up"
        icon="flag-outline"
        onPress={() => setIsFollowUpOpen(true)}
      />
      <Pill
        label="Send agreement"
        icon="draw-pen"
        onPress={() => navigation.navigate('NewAgreement', { contactId })}
      />
      <Pill
        label="Schedule"
        icon="calendar-plus"
        onPress={() => navigation.navigate('NewEvent', { contactId })}
      />
      <Pill label="Ask the agent" icon="creation-outline" onPress={openAgent} />
      {isFollowUpOpen && (
        <FollowUpSheet
          followUp={{ contactId, contactName }}
          onClose={() => setIsFollowUpOpen(false)}
        />
      )}
    </View>
  );
}
