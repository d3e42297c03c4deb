import type { ScreensByDestination } from '../../navigation/defineScreen';

export const settingsScreens: ScreensByDestination = {};
