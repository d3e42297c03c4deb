import { formatChange, sumGroups, sumValues } from '@worksprig/core/analytics';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  [5, 4, '+25%'],
  [9, 10, '−10%'],
  [1003, 1000, '+0.3%'],
  [1200, 0, '+1,200'],
  [0, 0, 'No change'],
])('%d after %d is “%s”', (total, previousTotal, expected) => {
  expect(formatChange(total, previousTotal)).toBe(expected);
});

test('grouping values keeps their total', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { maxLength: 40 }),
      fc.integer({ min: 1, max: 9 }),
      (values, groupSize) => {
        expect(sumValues(sumGroups(values, groupSize))).toBe(sumValues(values));
      },
    ),
    { seed: 12 },
  );
});
