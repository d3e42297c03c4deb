import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteName } from '../../navigation/routeParams';
import { OfflineBanner } from './OfflineBanner';
import { PageFrameContext } from './PageFrameContext';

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
}

/** A list beside its detail on a wide window, and one screen after the other on a phone. */
export function SplitView({
  detailRoute,
  renderList,
  renderDetail,
  placeholder,
}: SplitViewProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { id } = (route.params ?? {}) as { id?: string };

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
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <PageFrameContext value={PANE_FRAME}>
          <View className="flex-1 flex-row">
            <View className="w-5/12 min-w-80 max-w-[410px] border-r border-line">
              {renderList({ selectedId: id, onOpen: selectRecord })}
            </View>
            <View key={id} className="flex-1">
              {id ? renderDetail({ id, onClose }) : placeholder}
            </View>
          </View>
        </PageFrameContext>
      </SafeAreaInsetsContext>
    </View>
  );
}
