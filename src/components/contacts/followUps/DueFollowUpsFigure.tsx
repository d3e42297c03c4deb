import { useNavigation } from '@react-navigation/native';
import { formatNumber, LIMITS } from '@worksprig/core/common';
import { listFollowUps } from '@worksprig/core/contacts';
import { useUser } from '../../../hooks/accounts/useSession';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { FigureCard } from '../../ui';
import { getDuePeriod } from './duePeriods';

/** The count of the user's follow-ups that are overdue or due today. */
export function DueFollowUpsFigure() {
  const navigation = useNavigation();
  const page = useOperationQuery(listFollowUps, {
    assigneeId: useUser().id,
    done: false,
    limit: LIMITS.pageSize,
  }).data;
  const dueCount =
    page?.items.filter(followUp => getDuePeriod(followUp) !== 'later').length ??
    0;
  const isTruncated = Boolean(page?.nextCursor) && dueCount === LIMITS.pageSize;
  return (
    <FigureCard
      label="Follow-ups"
      value={page ? `${formatNumber(dueCount)}${isTruncated ? '+' : ''}` : '–'}
      icon="flag-outline"
      status="info"
      onPress={() => navigation.navigate('FollowUps')}
    />
  );
}
