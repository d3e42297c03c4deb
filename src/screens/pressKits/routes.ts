import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadPressKitsScreen = async () =>
  (await import('./PressKitsScreen')).PressKitsScreen;

export const pressKitsScreens: ScreensByDestination = {
  PressKits: [
    defineScreen('PressKits', 'press-kits', loadPressKitsScreen),
    defineScreen('PressKitDetail', RECORD_PATHS.pressKit, loadPressKitsScreen),
    defineScreen(
      'PressKitForm',
      'press-kits/edit',
      async () => (await import('./PressKitFormScreen')).PressKitFormScreen,
    ),
  ],
};
