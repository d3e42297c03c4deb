import {
  FIELD_KINDS,
  fitStrokes,
  hasInk,
  moveBox,
  placeNewBox,
  resizeBox,
} from '@worksprig/core/agreements';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const TOLERANCE = 1e-9;

const sizeArbitrary = fc.record({
  width: fc.integer({ min: 5, max: 3000 }),
  height: fc.integer({ min: 5, max: 3000 }),
});
const deltaArbitrary = fc.double({ min: -2, max: 2, noNaN: true });
const coordinateArbitrary = fc.integer({ min: -500, max: 500 });

test('a field stays inside its page through any moves and resizes', () => {
  const editsArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom(moveBox, resizeBox),
      deltaArbitrary,
      deltaArbitrary,
    ),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...FIELD_KINDS),
      sizeArbitrary,
      editsArbitrary,
      (kind, page, edits) => {
        const { x, y, w, h } = edits.reduce(
          (box, [editBox, deltaX, deltaY]) =>
            editBox(box, deltaX, deltaY, page),
          placeNewBox(kind, page, { x: 0.5, y: 0.9 }, []),
        );

        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(w, h)).toBeGreaterThan(0);
        expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1 + TOLERANCE);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a new field goes below one that covers its position', () => {
  const page = { width: 600, height: 800 };
  const center = { x: 0.5, y: 0.5 };
  const firstBox = placeNewBox('signature', page, center, []);

  const secondBox = placeNewBox('date', page, center, [firstBox]);

  expect(secondBox.y).toBeGreaterThan(firstBox.y + firstBox.h);
});

test('a fitted drawing stays inside its field', () => {
  const strokesArbitrary = fc
    .array(fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary)))
    .filter(hasInk);

  fc.assert(
    fc.property(strokesArbitrary, sizeArbitrary, (strokes, size) => {
      const margins = fitStrokes(strokes, size)
        .flat()
        .flatMap(([x, y]) => [x, y, size.width - x, size.height - y]);

      expect(Math.min(...margins)).toBeGreaterThanOrEqual(-TOLERANCE);
    }),
    PROPERTY_OPTIONS,
  );
});
