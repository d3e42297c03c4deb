import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, EmptyState } from '../ui';

export function NoContacts() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-multiple-outline"
      title="No contacts yet"
      message="Add someone, or bring your list from a spreadsheet or another tool."
    >
      <Button
        label="Add"
        icon="plus"
        onPress={() => navigation.navigate('ContactForm')}
      />
      <Button
        label="Import"
        icon="tray-arrow-down"
        variant="secondary"
        onPress={() => navigation.navigate('NewContactImport')}
      />
    </EmptyState>
  );
}

export function NoMatchingContacts() {
  return (
    <EmptyState
      icon="magnify"
      title="Nobody matches"
      message={
        useIsOnline()
          ? 'Try other words, or clear the filters.'
          : 'Only the contacts saved on this device were searched. Reconnect to search everyone.'
      }
    />
  );
}
