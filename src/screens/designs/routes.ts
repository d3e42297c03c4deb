import type { ScreensByDestination } from '../../navigation/defineScreen';

export const designsScreens: ScreensByDestination = {};
