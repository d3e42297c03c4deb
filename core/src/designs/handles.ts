import {
  addPoints,
  CORNER_DIRECTIONS,
  getBoxPoint,
  getDistance,
  getLocalOffset,
  rotateVector,
  type Point,
} from './geometry';
import { isLineLayer, type Layer } from './layerSchemas';

// In screen points. A `scale` parameter is the number of screen points per design pixel.
const TOUCH_RADIUS = 22;
const INNER_TOUCH_RADIUS = 9;
const HIT_MARGIN = 6;
const ROTATE_HANDLE_DISTANCE = 34;
const MIN_SIDE_LENGTH_FOR_HANDLE = 40;

const HORIZONTAL_DIRECTIONS = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
const VERTICAL_DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];
// One corner and one side, for a layer too short to keep its handles apart.
const COMPACT_DIRECTIONS = [
  { x: -1, y: -1 },
  { x: 1, y: 0 },
];

export interface Handle {
  action: 'resize' | 'rotate';
  /** Which side or corner, as in `getBoxPoint`. */
  direction: Point;
  position: Point;
}

function listResizeDirections(layer: Layer, scale: number): Point[] {
  if (isLineLayer(layer)) {
    return HORIZONTAL_DIRECTIONS;
  }
  const hasVerticalHandles =
    layer.type !== 'text' && layer.w * scale >= MIN_SIDE_LENGTH_FOR_HANDLE;
  return [
    ...(layer.h * scale >= MIN_SIDE_LENGTH_FOR_HANDLE
      ? [...CORNER_DIRECTIONS, ...HORIZONTAL_DIRECTIONS]
      : COMPACT_DIRECTIONS),
    ...(hasVerticalHandles ? VERTICAL_DIRECTIONS : []),
  ];
}

export function listHandles(layer: Layer, scale: number): Handle[] {
  if (layer.isLocked || layer.isHidden) {
    return [];
  }
  const bottom = { x: 0, y: 1 };
  const rotateOffset = rotateVector(
    { x: 0, y: ROTATE_HANDLE_DISTANCE / scale },
    layer.rotation,
  );
  return [
    ...listResizeDirections(layer, scale).map((direction): Handle => ({
      action: 'resize',
      direction,
      position: getBoxPoint(layer, direction),
    })),
    {
      action: 'rotate',
      direction: bottom,
      position: addPoints(getBoxPoint(layer, bottom), rotateOffset),
    },
  ];
}

/** Whether `point` is in the layer's ellipse or box, enlarged by `margin` on every side. */
export function containsPoint(layer: Layer, point: Point, margin = 0): boolean {
  const offset = getLocalOffset(layer, point);
  const x = Math.abs(offset.x) / Math.max(0, layer.w / 2 + margin);
  const y = Math.abs(offset.y) / Math.max(0, layer.h / 2 + margin);
  return (layer.type === 'ellipse' ? Math.hypot(x, y) : Math.max(x, y)) <= 1;
}

export function findHandleAt(
  layer: Layer,
  point: Point,
  scale: number,
): Handle | undefined {
  // A smaller radius inside the layer leaves room to drag a small layer by its body.
  const radius =
    (containsPoint(layer, point) ? INNER_TOUCH_RADIUS : TOUCH_RADIUS) / scale;
  return listHandles(layer, scale)
    .filter(handle => getDistance(handle.position, point) <= radius)
    .sort(
      (first, second) =>
        getDistance(first.position, point) -
        getDistance(second.position, point),
    )[0];
}

function isLayerHit(layer: Layer, point: Point, margin: number): boolean {
  const { props } = layer;
  const isInsideOutline =
    'fill' in props &&
    props.fill === null &&
    containsPoint(layer, point, -margin - props.strokeWidth);
  return containsPoint(layer, point, margin) && !isInsideOutline;
}

/** The frontmost layer at `point`, ignoring locked and hidden layers and the inside of unfilled shapes. */
export function findLayerAt(
  layers: Layer[],
  point: Point,
  scale: number,
): Layer | undefined {
  return layers
    .filter(
      layer =>
        !layer.isLocked &&
        !layer.isHidden &&
        isLayerHit(layer, point, HIT_MARGIN / scale),
    )
    .at(-1);
}
