import {
  clampNumber,
  getCenter,
  rotateVector,
  type Point,
  type Rectangle,
} from './geometry';
import { LAYER_RANGES, type ImageLayer } from './layerSchemas';

/** Where the whole image lies, relative to the top left of its layer. */
export function getImageFrame({
  w,
  h,
  props: { aspectRatio, crop },
}: ImageLayer): Rectangle {
  const frameWidth = Math.max(w, h * aspectRatio) * crop.zoom;
  const frameHeight = frameWidth / aspectRatio;
  return {
    x: (w - frameWidth) * crop.x,
    y: (h - frameHeight) * crop.y,
    w: frameWidth,
    h: frameHeight,
  };
}

function shiftCropPosition(
  position: number,
  distance: number,
  overflow: number,
): number {
  return overflow < 1
    ? position
    : clampNumber(position - distance / overflow, LAYER_RANGES.fraction);
}

/** Moves the image by `delta` inside its layer, which it keeps covering. */
export function panImage(layer: ImageLayer, delta: Point): ImageLayer {
  const frame = getImageFrame(layer);
  const localDelta = rotateVector(delta, -layer.rotation);
  const { zoom, x, y } = layer.props.crop;
  const crop = {
    zoom,
    x: shiftCropPosition(x, localDelta.x, frame.w - layer.w),
    y: shiftCropPosition(y, localDelta.y, frame.h - layer.h),
  };
  return { ...layer, props: { ...layer.props, crop } };
}

/** Reshapes the layer, keeping its centre and its longer side. */
export function cropToAspectRatio(
  layer: ImageLayer,
  aspectRatio: number,
): ImageLayer {
  const center = getCenter(layer);
  const w = Math.max(layer.w, layer.h) * Math.min(1, aspectRatio);
  const h = w / aspectRatio;
  return { ...layer, x: center.x - w / 2, y: center.y - h / 2, w, h };
}
