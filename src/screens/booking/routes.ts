import type { ScreensByDestination } from '../../navigation/defineScreen';

export const bookingScreens: ScreensByDestination = {};
