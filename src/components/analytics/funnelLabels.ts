import type { FunnelStage } from '@worksprig/core/analytics';

export const STAGE_LABELS: Record<FunnelStage, string> = {
  clicked: 'Clicked',
  booked: 'Booked',
  signed: 'Signed',
};

export const STAGE_TITLES: Record<FunnelStage, string> = {
  clicked: 'Clicked',
  booked: 'Clicked, then booked',
  signed: 'Clicked, booked, then signed',
};
