import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const homeScreens: ScreensByDestination = {
  Home: [
    defineScreen(
      'Home',
      'home',
      async () => (await import('./HomeScreen')).HomeScreen,
    ),
  ],
  More: [
    defineScreen(
      'More',
      'more',
      async () => (await import('./MoreScreen')).MoreScreen,
    ),
  ],
};
