import type { Size } from './fieldLayout';

/** In any unit, with y pointing down. */
export type Point = [x: number, y: number];
export type Stroke = Point[];

export function measureStrokes(strokes: Stroke[]) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of strokes.flat()) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** False for an empty pad and for a single dot. */
export function hasInk(strokes: Stroke[]): boolean {
  const { width, height } = measureStrokes(strokes);
  return Math.max(width, height) > 1e-6;
}

/** Scales `strokes` to fit `size`, aligned left and centred vertically. They must have ink. */
export function fitStrokes(strokes: Stroke[], size: Size): Stroke[] {
  const bounds = measureStrokes(strokes);
  const scale = Math.min(
    size.width / bounds.width,
    size.height / bounds.height,
  );
  const offsetY = (size.height - bounds.height * scale) / 2;
  return strokes.map(stroke =>
    stroke.map(([x, y]) => [
      (x - bounds.left) * scale,
      (y - bounds.top) * scale + offsetY,
    ]),
  );
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** An SVG path that curves through the midpoints of each stroke, which smooths sparse samples. */
export function buildStrokePath(strokes: Stroke[]): string {
  return strokes
    .flatMap(stroke =>
      stroke.map((point, index) => {
        if (index === 0) {
          // The zero-length line draws a dot when the stroke has one point.
          return `M${formatPoint(point)}L${formatPoint(point)}`;
        }
        const [nextX, nextY] = stroke[index + 1] ?? point;
        const midpoint: Point = [
          (point[0] + nextX) / 2,
          (point[1] + nextY) / 2,
        ];
        return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
      }),
    )
    .join('');
}
