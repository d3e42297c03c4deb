import type { ScreensByDestination } from '../../navigation/defineScreen';

export const pressKitsScreens: ScreensByDestination = {};
