import type { Campaign } from '@worksprig/core/campaigns';
import {
  useDeleteCampaign,
  useDuplicateCampaign,
} from '../../hooks/campaigns/useCampaignActions';
import { ActionMenu, Badge } from '../ui';
import { STATUS_BADGES } from './campaignLabels';

interface CampaignHeaderActionsProps {
  campaign: Campaign;
  onDeleted(): void;
}

export function CampaignHeaderActions({
  campaign,
  onDeleted,
}: CampaignHeaderActionsProps) {
  const duplicateCampaign = useDuplicateCampaign(campaign.id);
  const deleteCampaign = useDeleteCampaign(campaign, onDeleted);
  return (
    <>
      <Badge {...STATUS_BADGES[campaign.status]} />
      <ActionMenu
        title="Campaign"
        actions={[
          {
            label: 'Duplicate',
            icon: 'content-copy',
            onPress: duplicateCampaign.run,
          },
          campaign.status !== 'sending' && {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteCampaign.run,
          },
        ]}
      />
    </>
  );
}
