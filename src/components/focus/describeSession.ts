import {
  formatMinutes,
  type FocusSession,
  type FocusStatus,
} from '@worksprig/core/focus';
import type { Status } from '../../theme/colors';
import { formatDateTime } from '../../utils/dates';

export function describeSession({
  label,
  startedAt,
  status,
  actualMin,
}: FocusSession) {
  const badges: Record<FocusStatus, { badge: string; status: Status }> = {
    running: { badge: 'Running', status: 'info' },
    paused: { badge: 'Paused', status: 'warning' },
    done: {
      badge: actualMin > 0 ? formatMinutes(actualMin) : 'Under 1 min',
      status: 'success',
    },
    abandoned: { badge: 'Abandoned', status: 'neutral' },
  };
  return {
    title: label || 'Focus session',
    subtitle: formatDateTime(startedAt),
    ...badges[status],
  };
}
