import type { Size } from './designSchemas';
import { clampNumber, type Point } from './geometry';

const FIT_MARGIN = 20;
const MIN_VISIBLE_LENGTH = 80;
/** Multiples of the scale at which the slide fits. */
const ZOOM_RANGE = { min: 0.5, max: 8 };

/** Where the slide's top left is on screen, and the screen points per design pixel. */
export interface Viewport extends Point {
  scale: number;
}

export function getFitScale(slideSize: Size, area: Size): number {
  return Math.min(area.width / slideSize.width, area.height / slideSize.height);
}

export function fitViewport(slideSize: Size, area: Size): Viewport {
  const scale = getFitScale(slideSize, {
    width: Math.max(1, area.width - 2 * FIT_MARGIN),
    height: Math.max(1, area.height - 2 * FIT_MARGIN),
  });
  return {
    scale,
    x: (area.width - slideSize.width * scale) / 2,
    y: (area.height - slideSize.height * scale) / 2,
  };
}

export function convertToSlidePoint(
  { x, y, scale }: Viewport,
  screenPoint: Point,
): Point {
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

export function convertToScreenPoint(
  { x, y, scale }: Viewport,
  slidePoint: Point,
): Point {
  return { x: slidePoint.x * scale + x, y: slidePoint.y * scale + y };
}

export interface ViewportChange {
  /** What is at the screen point `from` moves to `to`. */
  from: Point;
  to: Point;
  zoomFactor?: number;
}

/** Pans and zooms, within the zoom range and with part of the slide left in view. */
export function changeViewport(
  viewport: Viewport,
  { from, to, zoomFactor = 1 }: ViewportChange,
  slideSize: Size,
  area: Size,
): Viewport {
  const fitScale = fitViewport(slideSize, area).scale;
  const scale =
    clampNumber((viewport.scale * zoomFactor) / fitScale, ZOOM_RANGE) *
    fitScale;
  const anchor = convertToSlidePoint(viewport, from);
  const getOffsetRange = (side: keyof Size) => ({
    min: MIN_VISIBLE_LENGTH - slideSize[side] * scale,
    max: area[side] - MIN_VISIBLE_LENGTH,
  });
  return {
    scale,
    x: clampNumber(to.x - anchor.x * scale, getOffsetRange('width')),
    y: clampNumber(to.y - anchor.y * scale, getOffsetRange('height')),
  };
}
