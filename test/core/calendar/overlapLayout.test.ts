import { assignColumns } from '@worksprig/core/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const spanArbitrary = fc
  .tuple(fc.nat(600), fc.integer({ min: 1, max: 180 }))
  .map(([startMinute, durationMin]) => ({
    startMinute,
    endMinute: startMinute + durationMin,
  }));

test('spans that only touch each keep the full width', () => {
  const spans = assignColumns([
    { startMinute: 0, endMinute: 60 },
    { startMinute: 60, endMinute: 120 },
  ]);

  expect(spans.map(span => span.columnCount)).toEqual([1, 1]);
});

test('overlapping spans get different columns of the same width', () => {
  fc.assert(
    fc.property(fc.array(spanArbitrary), input => {
      const spans = assignColumns(input);

      expect(spans).toHaveLength(input.length);
      for (const span of spans) {
        const overlappingSpans = spans.filter(
          other =>
            other !== span &&
            other.startMinute < span.endMinute &&
            span.startMinute < other.endMinute,
        );
        expect(span.columnIndex).toBeLessThan(span.columnCount);
        for (const other of overlappingSpans) {
          expect(other.columnIndex).not.toBe(span.columnIndex);
          expect(other.columnCount).toBe(span.columnCount);
        }
      }
    }),
    { seed: 6 },
  );
});
