import type { ScreensByDestination } from '../../navigation/defineScreen';

export const sitesScreens: ScreensByDestination = {};
