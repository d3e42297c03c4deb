import type { ScreensByDestination } from '../../navigation/defineScreen';

export const mailingListsScreens: ScreensByDestination = {};
