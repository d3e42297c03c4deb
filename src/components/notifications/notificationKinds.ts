import type { NotificationKind } from '@worksprig/core/notifications';
import type { IconName } from '../../theme/iconNames';

export const KIND_DETAILS: Record<
  NotificationKind,
  { label: string; icon: IconName }
> = {
  approval: { label: 'Agent approvals', icon: 'shield-check-outline' },
  followUp: { label: 'Follow-ups', icon: 'flag-outline' },
  event: { label: 'Events', icon: 'calendar-month-outline' },
  shift: { label: 'Shifts', icon: 'account-clock-outline' },
  booking: { label: 'Bookings', icon: 'calendar-check-outline' },
  campaign: { label: 'Campaigns', icon: 'email-outline' },
  agreement: { label: 'Agreements', icon: 'draw-pen' },
  enquiry: { label: 'Site enquiries', icon: 'message-text-outline' },
  workspace: { label: 'Team and credits', icon: 'account-multiple-outline' },
};
