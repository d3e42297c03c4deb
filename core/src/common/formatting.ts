export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** `formatCount(2, 'contact')` returns "2 contacts". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercent(part: number, total: number): string {
  const percent = total === 0 ? 0 : (part / total) * 100;
  return `${Number(percent.toFixed(1))}%`;
}

/** Joins the non-empty `parts` with the separator used in subtitles. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
