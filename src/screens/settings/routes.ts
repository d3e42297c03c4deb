import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const settingsScreens: ScreensByDestination = {
  Home: [
    defineScreen(
      'Notifications',
      'notifications',
      async () =>
        (await import('../notifications/NotificationsScreen'))
          .NotificationsScreen,
    ),
  ],
  Referrals: [
    defineScreen(
      'Referrals',
      'referrals',
      async () =>
        (await import('../referrals/ReferralsScreen')).ReferralsScreen,
    ),
  ],
  Settings: [
    defineScreen(
      'Settings',
      'settings',
      async () => (await import('./SettingsScreen')).SettingsScreen,
    ),
    defineScreen(
      'Workspaces',
      'workspaces',
      async () =>
        (await import('../workspaces/WorkspacesScreen')).WorkspacesScreen,
    ),
    defineScreen(
      'WorkspaceDetails',
      'settings/workspace',
      async () =>
        (await import('../workspaces/WorkspaceDetailsScreen'))
          .WorkspaceDetailsScreen,
    ),
    defineScreen(
      'Members',
      'settings/members',
      async () => (await import('../workspaces/MembersScreen')).MembersScreen,
    ),
    defineScreen(
      'Credits',
      'credits',
      async () => (await import('../credits/CreditsScreen')).CreditsScreen,
    ),
    defineScreen(
      'Ledger',
      'credits/history',
      async () => (await import('../credits/LedgerScreen')).LedgerScreen,
    ),
    defineScreen(
      'ApiKeys',
      'settings/api-keys',
      async () => (await import('../workspaces/ApiKeysScreen')).ApiKeysScreen,
    ),
    defineScreen(
      'Security',
      'settings/security',
      async () => (await import('./SecurityScreen')).SecurityScreen,
    ),
    defineScreen(
      'NotificationSettings',
      'settings/notifications',
      async () =>
        (await import('../notifications/NotificationSettingsScreen'))
          .NotificationSettingsScreen,
    ),
    defineScreen(
      'ExportData',
      'settings/export',
      async () =>
        (await import('../privacy/ExportDataScreen')).ExportDataScreen,
    ),
    defineScreen(
      'DeleteWorkspace',
      'settings/delete-workspace',
      async () =>
        (await import('../privacy/DeleteWorkspaceScreen'))
          .DeleteWorkspaceScreen,
    ),
    defineScreen(
      'DeleteAccount',
      'settings/delete-account',
      async () =>
        (await import('../privacy/DeleteAccountScreen')).DeleteAccountScreen,
    ),
  ],
};
