import type { AgreementField, FieldKind } from './schemas';

/** Fractions of the displayed page, from its top left. */
export type FieldBox = Pick<AgreementField, 'x' | 'y' | 'w' | 'h'>;

export interface Size {
  width: number;
  height: number;
}

// All in points.
const DEFAULT_FIELD_SIZES: Record<FieldKind, Size> = {
  signature: { width: 180, height: 48 },
  initials: { width: 60, height: 36 },
  date: { width: 120, height: 26 },
  text: { width: 180, height: 26 },
  checkbox: { width: 20, height: 20 },
};
const MIN_FIELD_SIDE = 12;
const FIELD_GAP = 10;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function isOverlapping(first: FieldBox, second: FieldBox): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function moveBox(
  { x, y, w, h }: FieldBox,
  deltaX: number,
  deltaY: number,
): FieldBox {
  return {
    x: clampValue(x + deltaX, 0, 1 - w),
    y: clampValue(y + deltaY, 0, 1 - h),
    w,
    h,
  };
}

/** Moves the bottom right corner. */
export function resizeBox(
  { x, y, w, h }: FieldBox,
  deltaX: number,
  deltaY: number,
  page: Size,
): FieldBox {
  return {
    x,
    y,
    w: clampValue(w + deltaX, MIN_FIELD_SIDE / page.width, 1 - x),
    h: clampValue(h + deltaY, MIN_FIELD_SIDE / page.height, 1 - y),
  };
}

/** A box of the default size around `center`, or below `otherBoxes` when they cover that position. */
export function placeNewBox(
  kind: FieldKind,
  page: Size,
  center: { x: number; y: number },
  otherBoxes: FieldBox[],
): FieldBox {
  const w = Math.min(DEFAULT_FIELD_SIZES[kind].width / page.width, 1);
  const h = Math.min(DEFAULT_FIELD_SIZES[kind].height / page.height, 1);
  const centeredBox = moveBox({ ...center, w, h }, -w / 2, -h / 2);
  const lowerBoxes = otherBoxes
    .map(other => ({
      ...centeredBox,
      y: other.y + other.h + FIELD_GAP / page.height,
    }))
    .filter(box => box.y > centeredBox.y && box.y + h <= 1)
    .sort((first, second) => first.y - second.y);
  return (
    [centeredBox, ...lowerBoxes].find(
      box => !otherBoxes.some(other => isOverlapping(box, other)),
    ) ?? centeredBox
  );
}
