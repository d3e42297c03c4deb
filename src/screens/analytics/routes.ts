import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const analyticsScreens: ScreensByDestination = {
  Analytics: [
    defineScreen(
      'Analytics',
      'analytics',
      async () => (await import('./AnalyticsScreen')).AnalyticsScreen,
    ),
    defineScreen(
      'FunnelContacts',
      'analytics/campaigns/:id/:stage',
      async () => (await import('./FunnelContactsScreen')).FunnelContactsScreen,
    ),
  ],
};
