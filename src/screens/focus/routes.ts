import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const focusScreens: ScreensByDestination = {
  Focus: [
    defineScreen(
      'Focus',
      'focus',
      async () => (await import('./FocusScreen')).FocusScreen,
    ),
    defineScreen(
      'FocusHistory',
      'focus/history',
      async () => (await import('./FocusHistoryScreen')).FocusHistoryScreen,
    ),
  ],
};
