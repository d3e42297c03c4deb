import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteName } from '../../navigation/routeParams';
import { OfflineBanner } from './OfflineBanner';
import { PageFrameContext, type PageFrame } from './PageFrameContext';

const PANE_FRAME = { isTopLevel: true, hasTabBar: false, isPane: true };

export interface ListPaneProps {
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export interface DetailPaneProps {
  id: string;
  /** Leaves the detail, as after deleting its record. */
  onClose(): void;
}

interface SplitViewProps {
  /** Register the same screen for this route and for the list's route. Both take an `id` parameter. */
  detailRoute: RouteName;
  renderList(props: ListPaneProps): ReactNode;
  renderDetail(props: DetailPaneProps): ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
  /** The list is not a sidebar destination, so it keeps its Back button on a wide window. */
  isNested?: boolean;
}

/** A list beside its detail on a wide window, and one screen after the other on a phone. */
export function SplitView({
  detailRoute,
  renderList,
  renderDetail,
  placeholder,
  isNested = false,
}: SplitViewProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { id } = (route.params ?? {}) as { id?: string };
  // Stays true once set, so that a filter without matches does not resize the list.
  const [hasHadRows, setHasHadRows] = useState<boolean>();
  const listFrame = useMemo<PageFrame>(
    () => ({
      ...PANE_FRAME,
      isTopLevel: !isNested,
      onListLoad: hasRows => setHasHadRows(previous => previous || hasRows),
    }),
    [isNested],
  );

  if (!isWide) {
    return route.name === detailRoute && id
      ? renderDetail({ id, onClose: navigation.goBack })
      : renderList({
          selectedId: undefined,
          onOpen: openedId =>
            navigation.dispatch(
              CommonActions.navigate(detailRoute, { id: openedId }),
            ),
        });
  }

  const selectRecord = (selectedId?: string) =>
    navigation.dispatch(CommonActions.setParams({ id: selectedId }));
  const onClose =
    route.name === detailRoute ? navigation.goBack : () => selectRecord();
  const hasDetailPane = id !== undefined || hasHadRows !== false;
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <View className="flex-1 flex-row">
          <View
            className={
              hasDetailPane
                ? 'w-5/12 min-w-80 max-w-[410px] border-r border-line'
                : 'flex-1 border-line'
            }
          >
            <PageFrameContext value={listFrame}>
              {renderList({ selectedId: id, onOpen: selectRecord })}
            </PageFrameContext>
          </View>
          {hasDetailPane && (
            <View key={id} className="flex-1">
              <PageFrameContext value={PANE_FRAME}>
                {id ? renderDetail({ id, onClose }) : placeholder}
              </PageFrameContext>
            </View>
          )}
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}
