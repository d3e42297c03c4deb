import type { Size } from './designSchemas';
import { listCorners, type Box } from './geometry';
import type { Layer } from './layerSchemas';
import { moveLayer } from './transforms';

type Axis = 'x' | 'y';

export type SnapTargets = Record<Axis, number[]>;

/** The coordinates of the vertical (`x`) and horizontal (`y`) line that a layer has snapped to. */
export type Guides = Partial<Record<Axis, number>>;

/** The centre and both edges of the bounding box. */
function listSnapLines(box: Box, axis: Axis): number[] {
  const coordinates = listCorners(box).map(corner => corner[axis]);
  const [start, end] = [Math.min(...coordinates), Math.max(...coordinates)];
  return [(start + end) / 2, start, end];
}

export function listSnapTargets(
  { width, height }: Size,
  layers: Layer[],
): SnapTargets {
  const boxes = [
    { x: 0, y: 0, w: width, h: height, rotation: 0 },
    ...layers.filter(layer => !layer.isHidden),
  ];
  return {
    x: boxes.flatMap(box => listSnapLines(box, 'x')),
    y: boxes.flatMap(box => listSnapLines(box, 'y')),
  };
}

function findNearestSnap(
  lines: number[],
  targets: number[],
  tolerance: number,
) {
  let nearest: { target: number; offset: number } | undefined;
  for (const target of targets) {
    for (const line of lines) {
      const offset = target - line;
      if (Math.abs(offset) < Math.abs(nearest?.offset ?? tolerance)) {
        nearest = { target, offset };
      }
    }
  }
  return nearest;
}

/** Aligns an edge or the centre of `layer` with the nearest target within `tolerance`, on each axis. */
export function snapLayer(
  layer: Layer,
  targets: SnapTargets,
  tolerance: number,
): { layer: Layer; guides: Guides } {
  const snapX = findNearestSnap(
    listSnapLines(layer, 'x'),
    targets.x,
    tolerance,
  );
  const snapY = findNearestSnap(
    listSnapLines(layer, 'y'),
    targets.y,
    tolerance,
  );
  return {
    layer: moveLayer(layer, { x: snapX?.offset ?? 0, y: snapY?.offset ?? 0 }),
    guides: { x: snapX?.target, y: snapY?.target },
  };
}
