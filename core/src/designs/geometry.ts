import type { NumberRange } from './layerSchemas';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  w: number;
  h: number;
}

/** A rectangle turned clockwise around its centre by `rotation` degrees. */
export interface Box extends Rectangle {
  rotation: number;
}

export function clampNumber(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function interpolatePoints(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The direction from `start` to `end`, in degrees clockwise from the x axis. */
export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

export function rotateVector({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export function getCenter({ x, y, w, h }: Rectangle): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

/** A point of `box`. Each coordinate of `direction` runs from -1 (left, top) to 1 (right, bottom). */
export function getBoxPoint(box: Box, direction: Point): Point {
  const offset = { x: (direction.x * box.w) / 2, y: (direction.y * box.h) / 2 };
  return addPoints(getCenter(box), rotateVector(offset, box.rotation));
}

/** Clockwise from the top left. */
export const CORNER_DIRECTIONS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

export function listCorners(box: Box): Point[] {
  return CORNER_DIRECTIONS.map(direction => getBoxPoint(box, direction));
}

/** The offset of `point` from the centre of `box`, along the box's own axes. */
export function getLocalOffset(box: Box, point: Point): Point {
  return rotateVector(subtractPoints(point, getCenter(box)), -box.rotation);
}
