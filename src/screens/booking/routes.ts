import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadBookingPagesScreen = async () =>
  (await import('./BookingPagesScreen')).BookingPagesScreen;

export const bookingScreens: ScreensByDestination = {
  Calendar: [
    defineScreen('BookingPages', 'booking-pages', loadBookingPagesScreen),
    defineScreen(
      'BookingPageDetail',
      RECORD_PATHS.bookingPage,
      loadBookingPagesScreen,
    ),
    defineScreen(
      'BookingPageForm',
      'booking-pages/edit',
      async () =>
        (await import('./BookingPageFormScreen')).BookingPageFormScreen,
    ),
  ],
};
