import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../ui';

/** Starts a drag of the list item around it. Keyboards and screen readers reorder through the item's actions. */
export function DragHandle({ testID }: { testID: string }) {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={testID}
      onPressIn={startDrag}
      className="w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none"
    >
      <Icon name="drag" tone="muted" />
    </Pressable>
  );
}
