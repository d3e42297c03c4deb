import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DesignEditorPage } from '../../components/designs/editor/DesignEditorPage';
import { QueryView } from '../../components/ui';
import { useDesign } from '../../hooks/designs/useDesigns';
import type { ScreenProps } from '../../navigation/routeParams';

export function DesignEditorScreen({
  navigation,
  route,
}: ScreenProps<'DesignEditor'>) {
  const designQuery = useDesign(route.params.id);

  // On iOS, dragging a layer to the right would also swipe the screen away.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  return (
    <GestureHandlerRootView>
      <QueryView query={designQuery} pageTitle="Design">
        {design => <DesignEditorPage key={design.id} design={design} />}
      </QueryView>
    </GestureHandlerRootView>
  );
}
