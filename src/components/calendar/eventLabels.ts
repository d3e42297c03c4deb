import type { RepeatFrequency } from '@worksprig/core/calendar';
import { formatDuration } from '@worksprig/core/booking';

export const REPEAT_LABELS: Record<RepeatFrequency, string> = {
  daily: 'Every day',
  weekly: 'Every week',
  monthly: 'Every month',
};

export function formatReminder(reminderMin: number | null): string {
  if (reminderMin === null) {
    return 'No reminder';
  }
  return reminderMin === 0
    ? 'At the start'
    : `${formatDuration(reminderMin)} before`;
}
