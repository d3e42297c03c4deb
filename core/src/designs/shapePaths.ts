import {
  getDistance,
  interpolatePoints,
  rotateVector,
  roundToHundredths,
  type Point,
} from './geometry';
import type { LineLayer, ShapeLayer } from './layerSchemas';

// How far towards the corner the control points of a cubic Bézier quarter circle lie.
const ARC_CONTROL_FRACTION = 0.5523;
const STAR_INNER_RADIUS = 0.45;
// The extent of a five-pointed star whose outer radius is 1.
const STAR_WIDTH = 1.9021;
const STAR_HEIGHT = 1.809;

/** The vertices of each polygon in a box of size 1. */
const UNIT_VERTICES = {
  rectangle: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  triangle: [
    { x: 0.5, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  star: Array.from({ length: 10 }, (_, index) => {
    const { x, y } = rotateVector(
      { x: 0, y: index % 2 === 0 ? -1 : -STAR_INNER_RADIUS },
      index * 36,
    );
    return { x: x / STAR_WIDTH + 0.5, y: (y + 1) / STAR_HEIGHT };
  }),
};

function formatPoints(...points: Point[]): string {
  return points
    .map(({ x, y }) => `${roundToHundredths(x)} ${roundToHundredths(y)}`)
    .join(' ');
}

/** Replaces the corner at `vertex` with a curve from `start` to `end`. */
function formatCorner(start: Point, vertex: Point, end: Point): string {
  const controlPoints = [start, end].map(point =>
    interpolatePoints(point, vertex, ARC_CONTROL_FRACTION),
  );
  return `${formatPoints(start)} C${formatPoints(...controlPoints, end)}`;
}

function buildClosedPath(
  type: keyof typeof UNIT_VERTICES,
  { w, h }: { w: number; h: number },
  formatVertex: (previous: Point, vertex: Point, next: Point) => string,
): string {
  const vertices = UNIT_VERTICES[type].map(({ x, y }) => ({
    x: x * w,
    y: y * h,
  }));
  const parts = vertices.map((vertex, index) =>
    formatVertex(
      vertices.at(index - 1)!,
      vertex,
      vertices[(index + 1) % vertices.length]!,
    ),
  );
  return `M${parts.join(' L')} Z`;
}

/** SVG path data, relative to the top left of the layer. */
export function buildShapePath(
  type: ShapeLayer['type'],
  size: { w: number; h: number },
  radius: number,
): string {
  if (type === 'ellipse') {
    return buildClosedPath('rectangle', size, (previous, vertex, next) =>
      formatCorner(
        interpolatePoints(vertex, previous, 0.5),
        vertex,
        interpolatePoints(vertex, next, 0.5),
      ),
    );
  }
  return buildClosedPath(type, size, (previous, vertex, next) => {
    const inset = Math.min(
      radius,
      getDistance(vertex, previous) / 2,
      getDistance(vertex, next) / 2,
    );
    const getInsetPoint = (neighbor: Point) =>
      interpolatePoints(
        vertex,
        neighbor,
        inset / getDistance(vertex, neighbor),
      );
    return inset === 0
      ? formatPoints(vertex)
      : formatCorner(getInsetPoint(previous), vertex, getInsetPoint(next));
  });
}

/** A line runs through the middle of its layer from left to right, where an arrow has its head. */
export function buildLinePath({ type, w, h, props }: LineLayer): string {
  const end = { x: w, y: h / 2 };
  const shaft = `M${formatPoints({ x: 0, y: end.y })} L${formatPoints(end)}`;
  if (type === 'line') {
    return shaft;
  }
  const headLength = Math.min(w / 2, 10 + props.strokeWidth * 2.5);
  const formatHeadEnd = (side: number) =>
    formatPoints({ x: w - headLength, y: end.y + side * headLength * 0.8 });
  return `${shaft} M${formatHeadEnd(-1)} L${formatPoints(end)} L${formatHeadEnd(1)}`;
}
