/** The smallest round axis maximum that is at least `maxValue` and has an integer midpoint. */
export function getAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 1)));
  return Math.max(Math.ceil(maxValue / (2 * magnitude)), 1) * 2 * magnitude;
}

export function formatAxisValue(value: number): string {
  if (value >= 1_000_000) {
    return `${value / 1_000_000}M`;
  }
  return value >= 1000 ? `${value / 1000}k` : String(value);
}
