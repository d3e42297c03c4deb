import type { ScreensByDestination } from '../../navigation/defineScreen';

export const calendarScreens: ScreensByDestination = {};
