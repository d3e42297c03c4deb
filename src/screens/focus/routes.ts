import type { ScreensByDestination } from '../../navigation/defineScreen';

export const focusScreens: ScreensByDestination = {};
