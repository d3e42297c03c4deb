import { useNavigation } from '@react-navigation/native';
import { FUNNEL_STAGES, type CampaignFunnel } from '@worksprig/core/analytics';
import {
  formatCount,
  formatNumber,
  formatPercent,
  joinDetails,
} from '@worksprig/core/common';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { Icon, ProgressBar, Row, Text, Touchable } from '../ui';
import { STAGE_LABELS } from './funnelLabels';

const STAGE_TONES = {
  clicked: 'info',
  booked: 'warning',
  signed: 'brand',
} as const;

export function FunnelRow({ campaign }: { campaign: CampaignFunnel }) {
  const navigation = useNavigation();
  const { id, title, startedAt, sent, opened, funnel } = campaign;
  return (
    <View className="grow justify-between px-4">
      <Row
        title={title}
        subtitle={joinDetails(
          dayjs(startedAt).format('D MMM'),
          `${formatNumber(sent)} sent`,
          `${formatPercent(opened, sent)} opened`,
        )}
        onPress={() => navigation.navigate('CampaignDetail', { id })}
      />
      <View className="flex-row gap-2">
        {FUNNEL_STAGES.map(stage => (
          <Touchable
            key={stage}
            aria-label={`${STAGE_LABELS[stage]}: ${formatCount(funnel[stage], 'person', 'people')}`}
            onPress={() => navigation.navigate('FunnelContacts', { id, stage })}
            className="flex-1 gap-0.5 rounded-lg border border-line bg-page p-2.5"
          >
            <View className="flex-row items-center justify-between">
              <Text variant="caption" tone="muted" className="shrink">
                {STAGE_LABELS[stage]}
              </Text>
              <Icon name="chevron-right" size={14} tone="muted" />
            </View>
            <Text variant="heading">{formatNumber(funnel[stage])}</Text>
            <ProgressBar
              label={STAGE_LABELS[stage]}
              fraction={funnel[stage] / funnel.clicked}
              tone={STAGE_TONES[stage]}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
