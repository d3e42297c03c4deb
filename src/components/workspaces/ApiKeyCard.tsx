import { joinDetails } from '@worksprig/core/common';
import { revokeApiKey, type ApiKey } from '@worksprig/core/workspaces';
import { View } from 'react-native';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatLastUse } from '../../utils/formatLastUse';
import { RowButton } from '../settings/RowButton';
import { Badge, Card, Text } from '../ui';

export function ApiKeyCard({
  apiKey,
  creatorName,
}: {
  apiKey: ApiKey;
  creatorName?: string;
}) {
  const { id, label, prefix, lastUsedAt, revokedAt } = apiKey;
  const isOnline = useIsOnline();
  const confirmRevoke = useConfirmedCall(
    revokeApiKey,
    { id },
    {
      title: `Revoke “${label}”?`,
      message:
        'Anything that uses this key stops working at once. This can’t be undone.',
      confirmLabel: 'Revoke',
      successMessage: 'Key revoked',
    },
  );
  return (
    <Card
      accent={revokedAt ? 'neutral' : 'success'}
      className="flex-row items-center py-3"
    >
      <View className="flex-1">
        <Text
          variant="heading"
          tone={revokedAt ? 'muted' : 'ink'}
          numberOfLines={2}
        >
          {label}
        </Text>
        <Text variant="small" tone="secondary">
          {joinDetails(`${prefix}…`, creatorName)}
        </Text>
        <Text variant="small" tone="muted">
          {formatLastUse(lastUsedAt)}
        </Text>
      </View>
      {revokedAt ? (
        <Badge label="Revoked" />
      ) : (
        <RowButton
          variant="danger"
          label="Revoke"
          accessibilityLabel={`Revoke ${label}`}
          isDisabled={!isOnline}
          onPress={confirmRevoke}
        />
      )}
    </Card>
  );
}
