import { formatNumber } from '../common';

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Sums each run of `groupSize` values. The last run may be shorter. */
export function sumGroups(
  values: readonly number[],
  groupSize: number,
): number[] {
  return Array.from(
    { length: Math.ceil(values.length / groupSize) },
    (_, index) =>
      sumValues(values.slice(index * groupSize, (index + 1) * groupSize)),
  );
}

/** "+25%" or "−10%". Without a positive `previousTotal`, the difference itself: "+12". */
export function formatChange(total: number, previousTotal: number): string {
  if (total === previousTotal) {
    return 'No change';
  }
  const sign = total > previousTotal ? '+' : '−';
  const difference = Math.abs(total - previousTotal);
  if (previousTotal <= 0) {
    return `${sign}${formatNumber(difference)}`;
  }
  const percent = (difference / previousTotal) * 100;
  return `${sign}${formatNumber(percent < 1 ? Number(percent.toPrecision(1)) : Math.round(percent))}%`;
}
