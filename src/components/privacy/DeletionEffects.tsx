import { TIMING_LABELS, type DeletionEffect } from '@worksprig/core/privacy';
import { View } from 'react-native';
import { Card, Icon, RowGroup, Text } from '../ui';

const TIMING_ICONS = {
  immediate: { name: 'stop-circle-outline', tone: 'danger-ink' },
  deferred: { name: 'calendar-remove-outline', tone: 'warning-ink' },
  retained: { name: 'shield-check-outline', tone: 'success-ink' },
} as const;

export function DeletionEffects({ effects }: { effects: DeletionEffect[] }) {
  return (
    <Card overline="What goes, and when" className="pb-1">
      <RowGroup>
        {effects.map(({ timing, description }) => (
          <View key={timing} className="flex-row gap-3 py-3">
            <Icon {...TIMING_ICONS[timing]} />
            <View className="flex-1 gap-0.5">
              <Text variant="label">{TIMING_LABELS[timing]}</Text>
              <Text variant="small" tone="secondary">
                {description}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </Card>
  );
}
