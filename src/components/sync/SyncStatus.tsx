import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@worksprig/core/common';
import { useEditQueueState } from '../../hooks/useEditQueue';
import type { QueuedEdit } from '../../repositories/editRepository';
import { Icon, Text, Touchable } from '../ui';

function describeQueue(edits: QueuedEdit[]) {
  const parkedCount = edits.filter(edit => edit.problem).length;
  if (parkedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger-ink',
      text: `${formatCount(parkedCount, 'change')} couldn’t sync`,
    } as const;
  }
  if (edits.length > 0) {
    return {
      icon: 'cloud-sync-outline',
      tone: 'muted',
      text: `${formatCount(edits.length, 'change')} waiting to sync`,
    } as const;
  }
  return {
    icon: 'cloud-check-outline',
    tone: 'muted',
    text: 'All changes synced',
  } as const;
}

/** One line that summarises the edit queue and opens it. */
export function SyncStatus() {
  const navigation = useNavigation();
  const { icon, tone, text } = describeQueue(useEditQueueState().pendingEdits);
  return (
    <Touchable
      onPress={() => navigation.navigate('PendingChanges')}
      className="min-h-11 flex-row items-center gap-2 self-center px-3"
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" tone={tone} className="shrink">
        {text}
      </Text>
    </Touchable>
  );
}
