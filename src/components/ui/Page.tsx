import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDataScope } from '../../context/DataScopeProvider';
import { KeyboardScrollView } from './KeyboardScrollView';
import { OfflineBanner } from './OfflineBanner';
import { PageFrameContext } from './PageFrameContext';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useRefreshControl } from './useRefreshControl';

const COLUMN_CLASSES = {
  scroll: 'w-full',
  form: 'w-full max-w-2xl self-center',
  fill: 'w-full',
};

export interface PageProps extends PageHeaderProps {
  /**
   * `scroll` pads and scrolls the children, with pull to refresh. `form` is the same in a
   * narrow column. `fill` gives the children the whole area, for a list, a grid or a canvas.
   */
  layout?: keyof typeof COLUMN_CLASSES;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({
  layout = 'scroll',
  footer,
  children,
  ...headerProps
}: PageProps) {
  const { isTopLevel, hasTabBar, isPane } = useContext(PageFrameContext);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useDataScope().refreshQueries);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View className="flex-1 bg-page" style={safeAreaStyle}>
      {/* Android draws edge to edge, so it no longer resizes the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {isTopLevel && !isPane && <OfflineBanner />}
        <PageHeader {...headerProps} />
        {!isTopLevel && !isPane && <OfflineBanner />}
        {layout === 'fill' ? (
          <View className="flex-1">{children}</View>
        ) : (
          <KeyboardScrollView
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerClassName="grow"
          >
            <View
              className={`grow px-4 pb-6 pt-3 ${layout === 'form' ? 'gap-4' : 'gap-3'} ${COLUMN_CLASSES[layout]}`}
            >
              {children}
            </View>
          </KeyboardScrollView>
        )}
        {footer && (
          <View className="border-t border-line">
            <View className={`gap-2 px-4 py-3 ${COLUMN_CLASSES[layout]}`}>
              {footer}
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
