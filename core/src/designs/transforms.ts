import {
  addPoints,
  clampNumber,
  getAngle,
  getBoxPoint,
  getCenter,
  getDistance,
  interpolatePoints,
  rotateVector,
  roundToHundredths,
  type Point,
} from './geometry';
import { isLineLayer, LAYER_RANGES, type Layer } from './layerSchemas';
import { getTextHeight } from './textWrapping';

const MIN_RESIZE_LENGTH = 8;
const ROTATION_SNAP_STEP = 45;
const ROTATION_SNAP_TOLERANCE = 4;

/** Changes the size so that the layer grows towards `direction`, and the opposite side stays fixed. */
function setLayerSize<L extends Layer>(
  layer: L,
  w: number,
  h: number,
  direction: Point,
): L {
  const shift = {
    x: (direction.x * (w - layer.w)) / 2,
    y: (direction.y * (h - layer.h)) / 2,
  };
  const center = addPoints(
    getCenter(layer),
    rotateVector(shift, layer.rotation),
  );
  return { ...layer, x: center.x - w / 2, y: center.y - h / 2, w, h };
}

function snapAngle(degrees: number): number {
  const nearestStep =
    Math.round(degrees / ROTATION_SNAP_STEP) * ROTATION_SNAP_STEP;
  const snapped =
    Math.abs(degrees - nearestStep) <= ROTATION_SNAP_TOLERANCE
      ? nearestStep
      : Math.round(degrees);
  return ((snapped % 360) + 360) % 360;
}

/** Fits a text layer's height to its lines, and keeps the box within what the schema accepts. */
export function normalizeLayer<L extends Layer>(layer: L): L {
  const fitted =
    layer.type === 'text'
      ? setLayerSize(layer, layer.w, getTextHeight(layer), { x: 0, y: 1 })
      : layer;
  const { position, size } = LAYER_RANGES;
  return {
    ...fitted,
    x: roundToHundredths(clampNumber(fitted.x, position)),
    y: roundToHundredths(clampNumber(fitted.y, position)),
    w: roundToHundredths(clampNumber(fitted.w, size)),
    h: roundToHundredths(clampNumber(fitted.h, size)),
  };
}

export function setLayerProps<L extends Layer>(
  layer: L,
  changes: Partial<L['props']>,
): L {
  return { ...layer, props: { ...layer.props, ...changes } };
}

export function moveLayer(layer: Layer, delta: Point): Layer {
  return { ...layer, ...addPoints(layer, delta) };
}

/** Turns the layer by the angle that the pointer has swept around its centre. */
export function rotateLayer(
  layer: Layer,
  startPoint: Point,
  point: Point,
): Layer {
  const center = getCenter(layer);
  return {
    ...layer,
    rotation: snapAngle(
      layer.rotation + getAngle(center, point) - getAngle(center, startPoint),
    ),
  };
}

function moveLineEnd(layer: Layer, direction: Point, delta: Point): Layer {
  const fixedEnd = getBoxPoint(layer, { x: -direction.x, y: 0 });
  const pointerEnd = addPoints(getBoxPoint(layer, direction), delta);
  const w = Math.max(MIN_RESIZE_LENGTH, getDistance(fixedEnd, pointerEnd));
  const rotation = snapAngle(
    direction.x > 0
      ? getAngle(fixedEnd, pointerEnd)
      : getAngle(pointerEnd, fixedEnd),
  );
  const movedEnd = addPoints(
    fixedEnd,
    rotateVector({ x: direction.x * w, y: 0 }, rotation),
  );
  const center = interpolatePoints(fixedEnd, movedEnd, 0.5);
  return {
    ...layer,
    x: center.x - w / 2,
    y: center.y - layer.h / 2,
    w,
    rotation,
  };
}

function scaleLayer(layer: Layer, direction: Point, scale: number): Layer {
  if (layer.type !== 'text') {
    return setLayerSize(layer, layer.w * scale, layer.h * scale, direction);
  }
  const fontSize = Math.round(
    clampNumber(layer.props.fontSize * scale, LAYER_RANGES.fontSize),
  );
  const fontScale = fontSize / layer.props.fontSize;
  return setLayerSize(
    setLayerProps(layer, { fontSize }),
    layer.w * fontScale,
    layer.h * fontScale,
    direction,
  );
}

/** Drags the handle at `direction` by `delta`. A corner keeps the proportions, and a side stretches. */
export function resizeLayer(
  layer: Layer,
  direction: Point,
  delta: Point,
): Layer {
  if (isLineLayer(layer)) {
    return moveLineEnd(layer, direction, delta);
  }
  const localDelta = rotateVector(delta, -layer.rotation);
  const stretchLength = (length: number, growth: number) =>
    Math.max(Math.min(length, MIN_RESIZE_LENGTH), length + growth);
  const w = stretchLength(layer.w, direction.x * localDelta.x);
  const h = stretchLength(layer.h, direction.y * localDelta.y);
  const isCorner = direction.x !== 0 && direction.y !== 0;
  return isCorner
    ? scaleLayer(
        layer,
        direction,
        Math.hypot(w, h) / Math.max(1, Math.hypot(layer.w, layer.h)),
      )
    : setLayerSize(layer, w, h, direction);
}
