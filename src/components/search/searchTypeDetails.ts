import type { SearchType } from '@worksprig/core/search';
import type { IconName } from '../../theme/iconNames';

export const SEARCH_TYPE_DETAILS: Record<
  SearchType,
  { label: string; icon: IconName }
> = {
  contact: { label: 'Contacts', icon: 'account-outline' },
  campaign: { label: 'Campaigns', icon: 'email-outline' },
  event: { label: 'Events', icon: 'calendar-outline' },
  design: { label: 'Designs', icon: 'palette-outline' },
  site: { label: 'Sites', icon: 'web' },
  agreement: { label: 'Agreements', icon: 'draw-pen' },
  pressKit: { label: 'Press kits', icon: 'newspaper-variant-outline' },
};
