import { formatCount } from '../common';

/** `formatDuration(90)` returns "1 hour 30 minutes". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return formatCount(minutes, 'minute');
  }
  if (minutes === 0 && hours % 24 === 0) {
    return formatCount(hours / 24, 'day');
  }
  return minutes === 0
    ? formatCount(hours, 'hour')
    : `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}
