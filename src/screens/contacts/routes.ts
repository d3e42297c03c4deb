import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadContactsScreen = async () =>
  (await import('./ContactsScreen')).ContactsScreen;

export const contactsScreens: ScreensByDestination = {
  Contacts: [
    defineScreen('Contacts', 'contacts', loadContactsScreen),
    defineScreen('ContactDetail', RECORD_PATHS.contact, loadContactsScreen),
    defineScreen(
      'ContactForm',
      'contacts/edit',
      async () => (await import('./ContactFormScreen')).ContactFormScreen,
    ),
  ],
};
