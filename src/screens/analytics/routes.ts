import type { ScreensByDestination } from '../../navigation/defineScreen';

export const analyticsScreens: ScreensByDestination = {};
