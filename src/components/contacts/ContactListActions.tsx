import { useNavigation } from '@react-navigation/native';
import type { ContactFilter } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionMenu, Icon, IconButton, Text, Touchable } from '../ui';
import { ExportSheet } from './ExportSheet';

const SHORTCUTS = [
  { route: 'FollowUps', label: 'Follow-ups', icon: 'flag-outline' },
  { route: 'Segments', label: 'Segments', icon: 'filter-outline' },
  {
    route: 'MailingLists',
    label: 'Mailing lists',
    icon: 'playlist-check',
  },
] as const;

export function ContactShortcuts() {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ route, label, icon }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          className="min-h-11 flex-1 items-center justify-center rounded-lg border border-line px-1 py-1.5"
        >
          <Icon name={icon} size={18} tone="action" />
          <Text variant="badge" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function ContactListActions({
  filter,
  onSelect,
}: {
  filter: ContactFilter;
  onSelect(): void;
}) {
  const navigation = useNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <ActionMenu
        label="Select or export contacts"
        title="Contacts"
        actions={[
          {
            label: 'Select contacts',
            icon: 'checkbox-multiple-marked-outline',
            onPress: onSelect,
          },
          {
            label: 'Export as CSV',
            icon: 'tray-arrow-up',
            onPress: () => setIsExportOpen(true),
          },
        ]}
      />
      <IconButton
        icon="tray-arrow-down"
        label="Import contacts"
        onPress={() => navigation.navigate('NewContactImport')}
      />
      <IconButton
        icon="plus"
        label="Add contact"
        variant="primary"
        onPress={() => navigation.navigate('ContactForm')}
      />
      {isExportOpen && (
        <ExportSheet filter={filter} onClose={() => setIsExportOpen(false)} />
      )}
    </>
  );
}
