import { CommonActions } from '@react-navigation/native';
import type { IconName } from '../theme/iconNames';
import type { RouteName, TabParams } from './routeParams';

export interface Destination {
  label: string;
  icon: IconName;
  activeIcon?: IconName;
}

/** The top-level screens, in sidebar order. */
export const DESTINATIONS = {
  Home: { label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  Agent: { label: 'Agent', icon: 'creation-outline', activeIcon: 'creation' },
  Contacts: {
    label: 'Contacts',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  Calendar: {
    label: 'Calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  Campaigns: { label: 'Campaigns', icon: 'email-outline' },
  Designs: { label: 'Design', icon: 'palette-outline' },
  Sites: { label: 'Sites', icon: 'web' },
  Agreements: { label: 'Sign', icon: 'draw-pen' },
  Focus: { label: 'Focus', icon: 'timer-outline' },
  PressKits: { label: 'Press kits', icon: 'newspaper-variant-outline' },
  Referrals: { label: 'Referrals', icon: 'gift-outline' },
  Analytics: { label: 'Analytics', icon: 'chart-line' },
  Settings: { label: 'Settings', icon: 'cog-outline' },
  More: { label: 'More', icon: 'view-grid-outline', activeIcon: 'view-grid' },
} satisfies Partial<Record<RouteName, Destination>>;

export type DestinationName = keyof typeof DESTINATIONS;

export const DESTINATION_NAMES = Object.keys(DESTINATIONS) as DestinationName[];
export const TAB_NAMES: (keyof TabParams)[] = [
  'Home',
  'Contacts',
  'Agent',
  'Calendar',
  'More',
];

export function isTabName(name: string): name is keyof TabParams {
  return TAB_NAMES.some(tabName => tabName === name);
}

export function getDestinationIcon(
  name: DestinationName,
  isActive: boolean,
): IconName {
  const { icon, activeIcon = icon }: Destination = DESTINATIONS[name];
  return isActive ? activeIcon : icon;
}

export function createOpenAction(name: DestinationName) {
  return isTabName(name)
    ? CommonActions.navigate('Tabs', { screen: name }, { pop: true })
    : CommonActions.navigate(name, undefined, { pop: true });
}
