import type { ScreensByDestination } from '../../navigation/defineScreen';

export const campaignsScreens: ScreensByDestination = {};
