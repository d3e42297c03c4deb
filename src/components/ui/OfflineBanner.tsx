import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@worksprig/core/common';
import { useEditQueueState } from '../../hooks/useEditQueue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function describeOfflineState(editCount: number): string {
  return editCount > 0
    ? `Offline. ${formatCount(editCount, 'change')} will sync when you reconnect.`
    : 'Offline. Showing what’s saved on this device.';
}

export function OfflineBanner() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pendingEdits } = useEditQueueState();
  const parkedCount = pendingEdits.filter(edit => edit.problem).length;

  if (isOnline && parkedCount === 0) {
    return null;
  }
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('PendingChanges')}
      className="min-h-11 flex-row items-center gap-2 bg-danger-ink px-4 py-2"
    >
      <Icon
        name={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
        size={18}
        tone="on-action"
      />
      <Text variant="label" tone="on-action" className="flex-1">
        {isOnline
          ? `${formatCount(parkedCount, 'change')} couldn’t sync. Review now.`
          : describeOfflineState(pendingEdits.length)}
      </Text>
    </Touchable>
  );
}
