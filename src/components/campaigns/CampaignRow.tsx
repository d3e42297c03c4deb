import {
  getCampaignTitle,
  type CampaignSummary,
} from '@worksprig/core/campaigns';
import {
  formatNumber,
  formatPercent,
  joinDetails,
} from '@worksprig/core/common';
import { formatDateTime, formatDay } from '../../utils/dates';
import { ListRow } from '../ui';
import { STATUS_BADGES } from './campaignLabels';

interface CampaignRowProps {
  campaign: CampaignSummary;
  isSelected: boolean;
  onPress(): void;
}

function describeCampaign(campaign: CampaignSummary): string {
  const { stats, audienceName, scheduledAt, startedAt, updatedAt } = campaign;
  switch (campaign.status) {
    case 'sending':
      return joinDetails(
        `${formatNumber(stats.sent)} of ${formatNumber(campaign.recipientCount)} sent`,
        campaign.notice && 'Waiting for the mail server',
      );
    case 'sent':
      return joinDetails(
        formatDay(startedAt),
        `${formatNumber(stats.sent)} sent`,
        `${formatPercent(stats.opened, stats.sent)} opened`,
      );
    default:
      return joinDetails(
        formatDateTime(scheduledAt ?? updatedAt),
        audienceName ?? 'No audience yet',
      );
  }
}

export function CampaignRow({ campaign, ...rowProps }: CampaignRowProps) {
  const { label, status } = STATUS_BADGES[campaign.status];
  return (
    <ListRow
      title={getCampaignTitle(campaign)}
      subtitle={describeCampaign(campaign)}
      status={status}
      badge={label}
      {...rowProps}
    />
  );
}
