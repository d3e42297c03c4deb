import type { ScreensByDestination } from '../../navigation/defineScreen';

export const contactImportsScreens: ScreensByDestination = {};
