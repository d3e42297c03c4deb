import type { Campaign, RecipientGroup } from '@worksprig/core/campaigns';
import { formatNumber, formatPercent } from '@worksprig/core/common';
import { View } from 'react-native';
import { Card, Icon, ProgressBar, Text, Touchable } from '../../ui';
import { GROUP_LABELS } from '../campaignLabels';

const RESULT_ROWS = [
  { group: 'sent', tone: 'neutral' },
  { group: 'delivered', tone: 'brand' },
  { group: 'opened', tone: 'success' },
  { group: 'clicked', tone: 'info' },
  { group: 'bounced', tone: 'warning' },
  { group: 'unsubscribed', tone: 'danger' },
] as const;

interface ResultsCardProps {
  stats: Campaign['stats'];
  onOpenGroup(group: RecipientGroup): void;
}

export function ResultsCard({ stats, onOpenGroup }: ResultsCardProps) {
  return (
    <Card title="Results">
      <View>
        {RESULT_ROWS.map(({ group, tone }) => (
          <Touchable
            key={group}
            aria-label={`${GROUP_LABELS[group]}: ${formatNumber(stats[group])}`}
            onPress={() => onOpenGroup(group)}
            className="min-h-11 justify-center gap-1"
          >
            <View className="flex-row items-center gap-1">
              <Text variant="small" className="flex-1">
                {GROUP_LABELS[group]}
              </Text>
              <Text variant="label">{formatNumber(stats[group])}</Text>
              <Text
                variant="small"
                tone="muted"
                className="min-w-14 text-right"
              >
                {formatPercent(stats[group], stats.sent)}
              </Text>
              <Icon name="chevron-right" size={16} tone="muted" />
            </View>
            <ProgressBar
              label={GROUP_LABELS[group]}
              fraction={stats[group] / stats.sent}
              tone={tone}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        Each person counts once. Opens and clicks are estimates, as some inboxes
        load emails by themselves.
      </Text>
    </Card>
  );
}
