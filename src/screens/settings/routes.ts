import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const settingsScreens: ScreensByDestination = {
  Settings: [
    defineScreen(
      'Settings',
      'settings',
      async () => (await import('./SettingsScreen')).SettingsScreen,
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
  ],
};
