import { useIsFocused } from '@react-navigation/native';
import {
  lazy,
  Suspense,
  useMemo,
  type ComponentType,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { CrashBoundary, LoadingRows, Page } from '../components/ui';
import { PageFrameContext } from '../components/ui/PageFrameContext';
import { IsScreenFocusedContext } from '../context/IsScreenFocusedContext';
import { useIsWide } from '../hooks/useIsWide';
import { DESTINATIONS, isTabName, type DestinationName } from './destinations';
import type { RouteName, ScreenProps } from './routeParams';

export interface ScreenDefinition {
  name: RouteName;
  /** The URL below /app/ and the deep link below worksprig://. */
  path: string;
  component: ComponentType<object>;
}

/** An area's screens, by the sidebar destination that is highlighted while they show. */
export type ScreensByDestination = Partial<
  Record<DestinationName, ScreenDefinition[]>
>;

function renderInPage(content: ReactNode) {
  return <Page title="">{content}</Page>;
}

function ScreenFrame({
  name,
  children,
}: {
  name: RouteName;
  children: ReactNode;
}) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const pageFrame = useMemo(
    () => ({
      isTopLevel: isTabName(name) || (isWide && name in DESTINATIONS),
      hasTabBar: isTabName(name) && !isWide,
    }),
    [name, isWide],
  );
  return (
    // In a browser, the keyboard would otherwise reach the controls of an inactive tab.
    <View className={isFocused ? 'flex-1' : 'flex-1 web:invisible'}>
      <IsScreenFocusedContext value={isFocused}>
        <PageFrameContext value={pageFrame}>
          <CrashBoundary wrapError={renderInPage}>
            <Suspense fallback={renderInPage(<LoadingRows />)}>
              {children}
            </Suspense>
          </CrashBoundary>
        </PageFrameContext>
      </IsScreenFocusedContext>
    </View>
  );
}

/** A screen that loads on first use, inside its own error boundary. */
export function defineScreen<Name extends RouteName>(
  name: Name,
  path: string,
  loadScreen: () => Promise<ComponentType<ScreenProps<NoInfer<Name>>>>,
): ScreenDefinition {
  const LazyScreen = lazy(async () => ({
    default: (await loadScreen()) as ComponentType<object>,
  }));

  function FramedScreen(props: object) {
    return (
      <ScreenFrame name={name}>
        <LazyScreen {...props} />
      </ScreenFrame>
    );
  }

  return { name, path, component: FramedScreen };
}
