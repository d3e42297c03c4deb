import type { DuePeriod, FollowUp } from '@worksprig/core/contacts';
import dayjs from 'dayjs';
import type { Status } from '../../../theme/colors';

export const DUE_PERIOD_STYLES: Record<
  DuePeriod,
  { heading: string; badge: string; status: Status }
> = {
  overdue: { heading: 'Overdue', badge: 'Overdue', status: 'danger' },
  today: { heading: 'Today', badge: 'Due today', status: 'warning' },
  later: { heading: 'Later', badge: 'Planned', status: 'info' },
};

export function getDuePeriod({ dueAt }: FollowUp): DuePeriod {
  if (dayjs().isSame(dueAt, 'day')) {
    return 'today';
  }
  return dayjs().isAfter(dueAt) ? 'overdue' : 'later';
}
