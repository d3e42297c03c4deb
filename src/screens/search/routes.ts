import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const searchScreens: ScreensByDestination = {
  Home: [
    defineScreen(
      'Search',
      'search',
      async () => (await import('./SearchScreen')).SearchScreen,
    ),
  ],
};
