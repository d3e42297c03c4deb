import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const calendarScreens: ScreensByDestination = {
  Calendar: [
    defineScreen(
      'Calendar',
      'calendar',
      async () => (await import('./CalendarScreen')).CalendarScreen,
    ),
    defineScreen(
      'CalendarFeed',
      'calendar/feed',
      async () => (await import('./CalendarFeedScreen')).CalendarFeedScreen,
    ),
    defineScreen(
      'NewEvent',
      'events/new',
      async () => (await import('./NewEventScreen')).NewEventScreen,
    ),
    defineScreen(
      'EventDetail',
      RECORD_PATHS.event,
      async () => (await import('./EventScreen')).EventScreen,
    ),
    defineScreen(
      'EditEvent',
      `${RECORD_PATHS.event}/edit`,
      async () => (await import('./EditEventScreen')).EditEventScreen,
    ),
    defineScreen(
      'NewShift',
      'shifts/new',
      async () => (await import('../rota/NewShiftScreen')).NewShiftScreen,
    ),
    defineScreen(
      'ShiftDetail',
      RECORD_PATHS.shift,
      async () => (await import('../rota/ShiftScreen')).ShiftScreen,
    ),
    defineScreen(
      'EditShift',
      `${RECORD_PATHS.shift}/edit`,
      async () => (await import('../rota/EditShiftScreen')).EditShiftScreen,
    ),
  ],
};
