import {
  getFieldLabel,
  moveBox,
  resizeBox,
  type AgreementField,
  type FieldBox,
  type Size,
} from '@worksprig/core/agreements';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FieldOutline } from '../FieldOutline';
import { getBoxLayout } from '../fieldStyles';

// Below a scroll view's own threshold, so that a drag on a field never scrolls the page.
const MIN_DRAG_DISTANCE = 2;
// The rest of the handle's touch target lies outside the field, so that a small field stays draggable.
const HANDLE_OVERLAP = 5;
const MIN_TOUCH_TARGET = 44;

interface PointerPosition {
  absoluteX: number;
  absoluteY: number;
}

interface DraggableFieldProps {
  field: AgreementField;
  signerName: string | undefined;
  color: string;
  /** In points. */
  page: Size;
  displayedSize: Size;
  isSelected: boolean;
  onSelect(): void;
  /** Called once, when a drag ends. */
  onChange(box: FieldBox): void;
}

/** Grows a small field's drag area, with padding that leaves the field itself in place. */
function padToTouchTarget({
  left,
  top,
  width,
  height,
}: ReturnType<typeof getBoxLayout>) {
  const paddingHorizontal = Math.max(0, (MIN_TOUCH_TARGET - width) / 2);
  const paddingVertical = Math.max(0, (MIN_TOUCH_TARGET - height) / 2);
  return {
    left: left - paddingHorizontal,
    top: top - paddingVertical,
    width: width + 2 * paddingHorizontal,
    height: height + 2 * paddingVertical,
    paddingHorizontal,
    paddingVertical,
  };
}

export function DraggableField({
  field,
  signerName,
  color,
  page,
  displayedSize,
  isSelected,
  onSelect,
  onChange,
}: DraggableFieldProps) {
  const [draggedBox, setDraggedBox] = useState<FieldBox>();
  const dragOrigin = useRef<PointerPosition>({ absoluteX: 0, absoluteY: 0 });
  const layout = getBoxLayout(draggedBox ?? field, displayedSize);
  const handlePosition = {
    left: layout.left + layout.width - HANDLE_OVERLAP,
    top: layout.top + layout.height - HANDLE_OVERLAP,
  };

  function createDragGesture(transformBox: typeof resizeBox) {
    const getBox = ({ absoluteX, absoluteY }: PointerPosition) =>
      transformBox(
        field,
        (absoluteX - dragOrigin.current.absoluteX) / displayedSize.width,
        (absoluteY - dragOrigin.current.absoluteY) / displayedSize.height,
        page,
      );
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin(position => {
        dragOrigin.current = position;
        onSelect();
      })
      .onUpdate(position => setDraggedBox(getBox(position)))
      .onEnd(position => onChange(getBox(position)))
      .onFinalize(() => setDraggedBox(undefined));
  }

  return (
    <>
      <GestureDetector gesture={createDragGesture(moveBox)}>
        <View
          collapsable={false}
          className="absolute"
          style={isSelected ? padToTouchTarget(layout) : layout}
        >
          <Pressable
            role="button"
            aria-label={`${getFieldLabel(field)} field for ${signerName}`}
            className="flex-1 web:cursor-move"
            onPress={onSelect}
          >
            <FieldOutline
              field={field}
              color={color}
              size={layout}
              isSelected={isSelected}
            />
          </Pressable>
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={createDragGesture(resizeBox)}>
          <View
            collapsable={false}
            testID="resize-handle"
            className="absolute z-10 h-11 w-11 web:cursor-nwse-resize"
            style={handlePosition}
          >
            <View
              className="h-4 w-4 rounded-full border-2 border-white"
              style={{ backgroundColor: color }}
            />
          </View>
        </GestureDetector>
      )}
    </>
  );
}
