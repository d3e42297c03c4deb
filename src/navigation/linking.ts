import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ScreenDefinition } from './defineScreen';
import type { StackParams } from './routeParams';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

function buildPathConfig(screens: ScreenDefinition[]) {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** A browser URL starts with /app/. Deep links and record paths do not. */
function addBasePath(path: string): string {
  return path.replace(/^\/?(app\b\/?)?/, '/app/');
}

/** Maps `worksprig://contacts/1` and `<server>/app/contacts/1` to the same screen. */
export function createLinking(
  serverUrl: string,
  initialUrl: string | null,
): LinkingOptions<StackParams> {
  return {
    prefixes: ['worksprig://', serverUrl],
    config: {
      path: 'app',
      // A deep link opens above the tabs, so Back always has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: buildPathConfig(TAB_SCREENS) },
        ...buildPathConfig(STACK_SCREENS),
      },
    },
    getInitialURL: () => initialUrl,
    getStateFromPath: (path, config) =>
      getStateFromPath(addBasePath(path), config),
  };
}
