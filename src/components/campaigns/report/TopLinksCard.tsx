import type { CampaignReport } from '@worksprig/core/campaigns';
import { formatCount } from '@worksprig/core/common';
import { View } from 'react-native';
import { Card, RowGroup, Text } from '../../ui';

export function TopLinksCard({ links }: { links: CampaignReport['topLinks'] }) {
  return (
    <Card title="Top links">
      <RowGroup>
        {links.map(({ url, label, clicked }) => (
          <View key={url} className="flex-row items-center gap-3 py-2">
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {label}
              </Text>
              <Text variant="small" tone="muted" numberOfLines={1} selectable>
                {url.replace(/^https?:\/\//i, '')}
              </Text>
            </View>
            <Text variant="label">
              {formatCount(clicked, 'person', 'people')}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Card>
  );
}
