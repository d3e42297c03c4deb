import type { CampaignStatus, RecipientGroup } from '@worksprig/core/campaigns';
import type { BadgeProps } from '../ui';

export const STATUS_BADGES: Record<CampaignStatus, Required<BadgeProps>> = {
  draft: { label: 'Draft', status: 'neutral' },
  scheduled: { label: 'Scheduled', status: 'info' },
  sending: { label: 'Sending', status: 'warning' },
  sent: { label: 'Sent', status: 'success' },
  failed: { label: 'Failed', status: 'danger' },
};

export const GROUP_LABELS: Record<RecipientGroup, string> = {
  sent: 'Sent',
  delivered: 'Delivered',
  opened: 'Opened',
  clicked: 'Clicked',
  bounced: 'Bounced',
  unsubscribed: 'Unsubscribed',
  uncertain: 'Uncertain',
  refused: 'Refused',
  leftOut: 'Left out',
};
