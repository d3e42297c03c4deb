import {
  convertToSlidePoint,
  findHandleAt,
  findLayerAt,
  startDrag,
  type Drag,
  type DragPreview,
  type Point,
} from '@worksprig/core/designs';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { DesignEditor } from './useDesignEditor';
import type { ViewportControls } from './useViewport';

/** How far, in screen points, a tap may move before it becomes a drag. */
const DRAG_THRESHOLD = 4;

/** Points are relative to the canvas view. */
interface PointerHandlers {
  onPress(point: Point): void;
  onTap(point: Point): void;
  onDrag(point: Point): void;
  onDragEnd(point: Point, isCompleted: boolean): void;
  onPinchStart(focalPoint: Point): void;
  onPinch(focalPoint: Point, zoomFactor: number): void;
}

// The handlers change React state, so they run on the JavaScript thread.
function createGesture(handlers: RefObject<PointerHandlers>) {
  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .onStart(event => handlers.current.onTap(event));
  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(event => handlers.current.onPress(event))
    .onUpdate(event => handlers.current.onDrag(event))
    .onEnd((event, isCompleted) =>
      handlers.current.onDragEnd(event, isCompleted),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) =>
      handlers.current.onPinchStart({ x: focalX, y: focalY }),
    )
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers > 1) {
        handlers.current.onPinch({ x: focalX, y: focalY }, scaleChange);
      }
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Selects, drags, pans and zooms. A drag is shown as `preview`, and becomes one undo step on release. */
export function useCanvasGesture(
  editor: DesignEditor,
  { viewport, isZoomed, updateViewport }: ViewportControls,
) {
  const { slide, selectedLayer, dispatch } = editor;
  const { scale } = viewport;
  const [preview, setPreview] = useState<DragPreview>();
  const drag = useRef<Drag>(undefined);
  const lastPoint = useRef<Point>({ x: 0, y: 0 });

  function moveViewport(point: Point, zoomFactor?: number) {
    updateViewport({ from: lastPoint.current, to: point, zoomFactor });
    lastPoint.current = point;
  }

  const handlers: PointerHandlers = {
    onPress(point) {
      Keyboard.dismiss();
      lastPoint.current = point;
      drag.current = startDrag(convertToSlidePoint(viewport, point), {
        ...editor,
        layers: slide.layers,
        scale,
      });
    },

    onTap(point) {
      const slidePoint = convertToSlidePoint(viewport, point);
      const layer = findLayerAt(slide.layers, slidePoint, scale);
      if (layer?.type === 'text' && layer === selectedLayer) {
        editor.setTextSheetMode('edit');
      } else if (
        !selectedLayer ||
        !findHandleAt(selectedLayer, slidePoint, scale)
      ) {
        dispatch({ type: 'selectLayer', layerId: layer?.id });
      }
    },

    onDrag(point) {
      if (drag.current) {
        setPreview(drag.current(convertToSlidePoint(viewport, point)));
      } else if (isZoomed) {
        moveViewport(point);
      }
    },

    onDragEnd(point, isCompleted) {
      if (drag.current && isCompleted) {
        const { layer } = drag.current(convertToSlidePoint(viewport, point));
        dispatch({ type: 'selectLayer', layerId: layer.id });
        editor.updateLayer(layer);
      }
      setPreview(undefined);
    },

    onPinchStart(focalPoint) {
      lastPoint.current = focalPoint;
      drag.current = undefined;
      setPreview(undefined);
    },

    onPinch: moveViewport,
  };

  // One gesture for the life of the canvas, so that a drag does not reconfigure it on every frame.
  const latestHandlers = useRef(handlers);
  useLayoutEffect(() => {
    latestHandlers.current = handlers;
  });
  const [gesture] = useState(() => createGesture(latestHandlers));

  return { gesture, preview };
}
