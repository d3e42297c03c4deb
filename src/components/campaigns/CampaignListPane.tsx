import { useNavigation } from '@react-navigation/native';
import {
  CAMPAIGN_STATUSES,
  type CampaignStatus,
} from '@worksprig/core/campaigns';
import { useState } from 'react';
import { View } from 'react-native';
import { useCampaigns } from '../../hooks/campaigns/useCampaigns';
import {
  Button,
  EmptyState,
  FilterPill,
  IconButton,
  Page,
  PagedList,
  Pill,
  PillRow,
  type ListPaneProps,
} from '../ui';
import { STATUS_BADGES } from './campaignLabels';
import { CampaignRow } from './CampaignRow';

const STATUS_OPTIONS = CAMPAIGN_STATUSES.map(value => ({
  value,
  label: STATUS_BADGES[value].label,
}));

export function CampaignListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const [status, setStatus] = useState<CampaignStatus>();
  const campaigns = useCampaigns(status);
  const openNewCampaign = () => navigation.navigate('NewCampaign');

  return (
    <Page
      title="Campaigns"
      subtitle="To people who opted in"
      layout="fill"
      actions={
        <>
          <IconButton
            icon="shield-check-outline"
            label="Deliverability"
            onPress={() => navigation.navigate('Deliverability')}
          />
          <IconButton
            icon="plus"
            label="New campaign"
            variant="primary"
            onPress={openNewCampaign}
          />
        </>
      }
    >
      <View className="px-4 pt-3">
        <PillRow>
          <Pill
            label="All"
            isSelected={!status}
            onPress={() => setStatus(undefined)}
          />
          <FilterPill<CampaignStatus>
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          <Pill
            label="Mailing lists"
            icon="playlist-check"
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('MailingLists')}
          />
        </PillRow>
      </View>
      <PagedList
        query={campaigns}
        renderRow={campaign => (
          <CampaignRow
            campaign={campaign}
            isSelected={campaign.id === selectedId}
            onPress={() => onOpen(campaign.id)}
          />
        )}
        empty={
          status ? (
            <EmptyState
              icon="filter-outline"
              title="Nothing with this status"
              message="Choose All to see every campaign."
            />
          ) : (
            <EmptyState
              icon="email-outline"
              title="No campaigns yet"
              message="Write to the people who opted in, and see who opens and clicks."
            >
              <Button
                label="Write a campaign"
                icon="plus"
                onPress={openNewCampaign}
              />
            </EmptyState>
          )
        }
      />
    </Page>
  );
}
