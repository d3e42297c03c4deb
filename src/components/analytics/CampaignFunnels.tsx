import { useNavigation } from '@react-navigation/native';
import {
  FUNNEL_WINDOW_DAYS,
  type CampaignFunnel,
} from '@worksprig/core/analytics';
import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, RowGroup, Text } from '../ui';
import { FunnelRow } from './FunnelRow';

const COLLAPSED_CAMPAIGN_COUNT = 2;

export function CampaignFunnels({
  campaigns,
}: {
  campaigns: CampaignFunnel[];
}) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCampaigns = isExpanded
    ? campaigns
    : campaigns.slice(0, COLLAPSED_CAMPAIGN_COUNT);

  return (
    <Card
      overline="After the click"
      className="grow"
      action={
        campaigns.length > COLLAPSED_CAMPAIGN_COUNT && (
          <Button
            variant="link"
            label={
              isExpanded
                ? 'Show fewer'
                : `All ${formatCount(campaigns.length, 'campaign')}`
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <Text variant="small" tone="muted">
        {`People who clicked, then booked, then signed within ${FUNNEL_WINDOW_DAYS} days.`}
      </Text>
      {campaigns.length > 0 ? (
        <RowGroup>
          {shownCampaigns.map(campaign => (
            <FunnelRow key={campaign.id} campaign={campaign} />
          ))}
        </RowGroup>
      ) : (
        <View className="grow items-center justify-center gap-3 py-4">
          <Text variant="label">No campaigns were sent in this period</Text>
          <Button
            label="Write a campaign"
            icon="email-outline"
            variant="secondary"
            onPress={() => navigation.navigate('NewCampaign')}
          />
        </View>
      )}
    </Card>
  );
}
