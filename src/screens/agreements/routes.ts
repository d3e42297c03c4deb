import type { ScreensByDestination } from '../../navigation/defineScreen';

export const agreementsScreens: ScreensByDestination = {};
