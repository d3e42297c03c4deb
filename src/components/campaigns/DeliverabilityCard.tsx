import type { DeliverabilityCheck } from '@worksprig/core/campaigns';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Badge, Card, IconButton, showToast, Text } from '../ui';

const CHECK_BADGES = {
  passed: { label: 'Good', status: 'success' },
  warning: { label: 'Check', status: 'warning' },
  failed: { label: 'Needs fixing', status: 'danger' },
} as const;

function RecordField({ label, text }: { label: string; text: string }) {
  const { sharing } = useServices();
  const copyText = useAction(async () => {
    await sharing.copyText(text);
    showToast('Copied');
  });
  return (
    <View className="flex-row items-center rounded-lg bg-raised py-1.5 pl-3">
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="medium" numberOfLines={3} selectable>
          {text}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy ${label}`}
        variant="plain"
        onPress={copyText.run}
      />
    </View>
  );
}

export function DeliverabilityCard({ check }: { check: DeliverabilityCheck }) {
  const { title, detail, record } = check;
  const badge = CHECK_BADGES[check.status];
  return (
    <Card title={title} accent={badge.status} action={<Badge {...badge} />}>
      <Text variant="small" tone="secondary">
        {detail}
      </Text>
      {record && (
        <>
          <RecordField label="TXT record name" text={record.name} />
          <RecordField label="TXT record value" text={record.value} />
        </>
      )}
    </Card>
  );
}
