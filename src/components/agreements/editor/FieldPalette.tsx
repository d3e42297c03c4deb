import {
  FIELD_KIND_LABELS,
  FIELD_KINDS,
  type FieldKind,
} from '@worksprig/core/agreements';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../ui';
import { FIELD_ICONS } from '../fieldStyles';

export function FieldPalette({ onAdd }: { onAdd(kind: FieldKind): void }) {
  return (
    <View className="flex-row gap-1.5 px-4 py-2">
      {FIELD_KINDS.map(kind => (
        <Touchable
          key={kind}
          aria-label={`Add ${kind} field`}
          onPress={() => onAdd(kind)}
          className="min-h-14 min-w-11 shrink grow items-center justify-center gap-0.5 rounded-lg border border-line bg-surface"
        >
          <Icon name={FIELD_ICONS[kind]} tone="action" />
          <Text variant="badge" numberOfLines={1}>
            {FIELD_KIND_LABELS[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
