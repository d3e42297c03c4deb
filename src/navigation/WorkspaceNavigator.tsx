import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useIsWide } from '../hooks/useIsWide';
import { useThemeColors } from '../theme/useThemeColors';
import { DESTINATIONS, type DestinationName } from './destinations';
import { createLinking } from './linking';
import { findDestination, STACK_SCREENS, TAB_SCREENS } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const BackgroundTasks = lazy(async () => ({
  default: (await import('./BackgroundTasks')).BackgroundTasks,
}));

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Each screen draws its own header with `Page`.
const SCREEN_OPTIONS = { headerShown: false };
// From iOS 26 a swipe anywhere goes back by default, which would take a drag on a chart or a page.
const STACK_SCREEN_OPTIONS = {
  ...SCREEN_OPTIONS,
  fullScreenGestureEnabled: false,
};

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderTabBar}
      backBehavior="fullHistory"
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function formatDocumentTitle(
  _options: unknown,
  route?: { name: string },
): string {
  const destination = findDestination(route?.name);
  return destination
    ? `${DESTINATIONS[destination].label} · Worksprig`
    : 'Worksprig';
}

interface WorkspaceNavigatorProps {
  /** A link that arrived before the navigator could open it. */
  initialUrl: string | null;
  /** An app route to start on. Unlike `initialUrl`, it also overrides a browser's address. */
  initialPath?: string;
  onReady(): void;
}

export function WorkspaceNavigator({
  initialUrl,
  initialPath,
  onReady,
}: WorkspaceNavigatorProps) {
  const { api } = useServices();
  const colors = useThemeColors();
  const isWide = useIsWide();
  const navigationRef = useNavigationContainerRef();
  const [linking] = useState(() => createLinking(api.serverUrl, initialUrl));
  const [initialState] = useState(() =>
    initialPath
      ? linking.getStateFromPath?.(initialPath, linking.config)
      : undefined,
  );
  const [activeDestination, setActiveDestination] = useState<DestinationName>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors],
  );
  const updateDestination = () =>
    setActiveDestination(
      findDestination(navigationRef.getCurrentRoute()?.name),
    );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      onStateChange={updateDestination}
      onReady={() => {
        updateDestination();
        onReady();
      }}
    >
      <View className="flex-1 flex-row">
        {/* Outside the stack, so that a pushed screen does not cover it. */}
        {isWide && <Sidebar activeDestination={activeDestination} />}
        <View role="main" className="flex-1">
          <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {STACK_SCREENS.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </View>
      </View>
      <Suspense>
        <BackgroundTasks />
      </Suspense>
    </NavigationContainer>
  );
}
