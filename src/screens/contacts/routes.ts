import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadContactsScreen = async () =>
  (await import('./ContactsScreen')).ContactsScreen;
const loadSegmentEditorScreen = async () =>
  (await import('./SegmentEditorScreen')).SegmentEditorScreen;
const loadFollowUpsScreen = async () =>
  (await import('./FollowUpsScreen')).FollowUpsScreen;

export const contactsScreens: ScreensByDestination = {
  Contacts: [
    defineScreen('Contacts', 'contacts', loadContactsScreen),
    defineScreen('ContactDetail', RECORD_PATHS.contact, loadContactsScreen),
    defineScreen(
      'ContactForm',
      'contacts/edit',
      async () => (await import('./ContactFormScreen')).ContactFormScreen,
    ),
    defineScreen(
      'Segments',
      'segments',
      async () => (await import('./SegmentsScreen')).SegmentsScreen,
    ),
    defineScreen('NewSegment', 'segments/new', loadSegmentEditorScreen),
    defineScreen(
      'SegmentEditor',
      RECORD_PATHS.segment,
      loadSegmentEditorScreen,
    ),
    defineScreen('FollowUps', 'follow-ups', loadFollowUpsScreen),
    defineScreen('FollowUpDetail', RECORD_PATHS.followUp, loadFollowUpsScreen),
  ],
  Home: [
    defineScreen(
      'PendingChanges',
      'pending-changes',
      async () =>
        (await import('../sync/PendingChangesScreen')).PendingChangesScreen,
    ),
  ],
};
