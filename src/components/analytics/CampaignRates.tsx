import type { Analytics } from '@worksprig/core/analytics';
import {
  formatNumber,
  formatPercent,
  joinDetails,
} from '@worksprig/core/common';
import { View } from 'react-native';
import { ProgressBar, Text } from '../ui';

const RATES = [
  { name: 'emailsOpened', label: 'Opened', tone: 'success' },
  { name: 'emailsClicked', label: 'Clicked', tone: 'info' },
] as const;

export function CampaignRates({ metrics }: { metrics: Analytics['metrics'] }) {
  const sent = metrics.emailsSent;
  return RATES.map(({ name, label, tone }) => {
    const { total, previousTotal } = metrics[name];
    return (
      <View key={name} className="mt-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" className="grow">
            {label}
          </Text>
          <Text variant="label">
            {joinDetails(formatNumber(total), formatPercent(total, sent.total))}
          </Text>
          {sent.previousTotal > 0 && (
            <Text
              variant="small"
              tone="muted"
            >{`was ${formatPercent(previousTotal, sent.previousTotal)}`}</Text>
          )}
        </View>
        <ProgressBar label={label} fraction={total / sent.total} tone={tone} />
      </View>
    );
  });
}
