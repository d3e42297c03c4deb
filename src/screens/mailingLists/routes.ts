import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadMailingListsScreen = async () =>
  (await import('./MailingListsScreen')).MailingListsScreen;

export const mailingListsScreens: ScreensByDestination = {
  Campaigns: [
    defineScreen('MailingLists', 'mailing-lists', loadMailingListsScreen),
    defineScreen(
      'MailingListDetail',
      RECORD_PATHS.mailingList,
      loadMailingListsScreen,
    ),
    defineScreen(
      'MailingListForm',
      'mailing-lists/edit',
      async () =>
        (await import('./MailingListFormScreen')).MailingListFormScreen,
    ),
  ],
};
