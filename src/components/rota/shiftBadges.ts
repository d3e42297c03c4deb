import type { ShiftStatus } from '@worksprig/core/rota';
import type { BadgeProps } from '../ui';

export const SHIFT_BADGES: Record<ShiftStatus, Required<BadgeProps>> = {
  assigned: { label: 'Assigned', status: 'warning' },
  accepted: { label: 'Accepted', status: 'success' },
  declined: { label: 'Unfilled', status: 'danger' },
};
