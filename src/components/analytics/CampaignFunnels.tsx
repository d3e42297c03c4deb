import { useNavigation } from '@react-navigation/native';
import {
  FUNNEL_WINDOW_DAYS,
  type CampaignFunnel,
} from '@worksprig/core/analytics';
import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Grid, Text } from '../ui';
import { FunnelRow } from './FunnelRow';

const COLLAPSED_CAMPAIGN_COUNT = 2;

interface CampaignFunnelsProps {
  campaigns: CampaignFunnel[];
  columnCount: number;
}

export function CampaignFunnels({
  campaigns,
  columnCount,
}: CampaignFunnelsProps) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCampaigns = isExpanded
    ? campaigns
    : campaigns.slice(0, COLLAPSED_CAMPAIGN_COUNT);

  return (
    <Card
      overline="After the click"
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
        <View className="-mx-4">
          <Grid columnCount={columnCount}>
            {shownCampaigns.map(campaign => (
              <FunnelRow key={campaign.id} campaign={campaign} />
            ))}
          </Grid>
        </View>
      ) : (
        <View className="items-center gap-3 py-4">
          <Text variant="label" className="text-center">
            No campaigns were sent in this period
          </Text>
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
