import type { ScreensByDestination } from '../../navigation/defineScreen';

export const agentScreens: ScreensByDestination = {};
