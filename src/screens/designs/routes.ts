import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

export const designsScreens: ScreensByDestination = {
  Designs: [
    defineScreen(
      'Designs',
      'designs',
      async () => (await import('./DesignsScreen')).DesignsScreen,
    ),
    defineScreen(
      'NewDesign',
      'designs/new',
      async () => (await import('./NewDesignScreen')).NewDesignScreen,
    ),
    defineScreen(
      'DesignEditor',
      RECORD_PATHS.design,
      async () => (await import('./DesignEditorScreen')).DesignEditorScreen,
    ),
  ],
};
