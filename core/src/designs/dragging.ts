import type { Size } from './designSchemas';
import { subtractPoints, type Point } from './geometry';
import { containsPoint, findHandleAt, findLayerAt } from './handles';
import { panImage } from './imageCrop';
import type { Layer } from './layerSchemas';
import { listSnapTargets, snapLayer, type Guides } from './snapping';
import {
  moveLayer,
  normalizeLayer,
  resizeLayer,
  rotateLayer,
} from './transforms';

/** In screen points. */
const SNAP_TOLERANCE = 5;

export interface DragContext {
  layers: Layer[];
  selectedLayer: Layer | undefined;
  slideSize: Size;
  /** Screen points per design pixel. */
  scale: number;
  isCropping: boolean;
}

export interface DragPreview {
  layer: Layer;
  guides?: Guides;
}

/** Maps the pointer's position on the slide to the dragged layer at that position. */
export type Drag = (point: Point) => DragPreview;

function startMoveDrag(
  layer: Layer,
  startPoint: Point,
  { layers, slideSize, scale }: DragContext,
): Drag {
  const targets = listSnapTargets(
    slideSize,
    layers.filter(other => other !== layer),
  );
  return point =>
    snapLayer(
      moveLayer(layer, subtractPoints(point, startPoint)),
      targets,
      SNAP_TOLERANCE / scale,
    );
}

function startSelectionDrag(
  layer: Layer,
  startPoint: Point,
  context: DragContext,
): Drag | undefined {
  const handle = findHandleAt(layer, startPoint, context.scale);
  if (handle?.action === 'rotate') {
    return point => ({ layer: rotateLayer(layer, startPoint, point) });
  }
  if (handle) {
    return point => ({
      layer: normalizeLayer(
        resizeLayer(layer, handle.direction, subtractPoints(point, startPoint)),
      ),
    });
  }
  if (layer.isLocked || layer.isHidden || !containsPoint(layer, startPoint)) {
    return undefined;
  }
  return context.isCropping && layer.type === 'image'
    ? point => ({ layer: panImage(layer, subtractPoints(point, startPoint)) })
    : startMoveDrag(layer, startPoint, context);
}

/** The selected layer takes the drag even when others cover it. Returns undefined on empty space. */
export function startDrag(
  startPoint: Point,
  context: DragContext,
): Drag | undefined {
  const { layers, selectedLayer, scale } = context;
  const selectionDrag =
    selectedLayer && startSelectionDrag(selectedLayer, startPoint, context);
  const hitLayer = findLayerAt(layers, startPoint, scale);
  return (
    selectionDrag ?? (hitLayer && startMoveDrag(hitLayer, startPoint, context))
  );
}
