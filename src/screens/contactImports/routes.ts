import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const contactImportsScreens: ScreensByDestination = {
  Contacts: [
    defineScreen(
      'NewContactImport',
      'contact-imports',
      async () =>
        (await import('./NewContactImportScreen')).NewContactImportScreen,
    ),
    defineScreen(
      'ContactImport',
      RECORD_PATHS.contactImport,
      async () => (await import('./ContactImportScreen')).ContactImportScreen,
    ),
  ],
};
