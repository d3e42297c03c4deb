import { formatCount } from '@worksprig/core/common';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useUser, useWorkspace } from '../../hooks/accounts/useSession';
import { useShifts } from '../../hooks/rota/useShifts';
import { useIsWide } from '../../hooks/useIsWide';
import { formatIsoDate } from '../../utils/dates';
import { Button, Grid } from '../ui';
import { ShiftCard } from './ShiftCard';

/** What waits for the user, in any week: their unanswered shifts and, for the owner, the unfilled ones. */
export function OpenShiftCards({ maxColumnCount = 2 }) {
  const from = formatIsoDate();
  const isOwner = useWorkspace().role === 'owner';
  const columnCount = useIsWide() ? maxColumnCount : 1;
  const [isExpanded, setIsExpanded] = useState(false);
  const unfilledShifts = useShifts({ from, status: 'declined' }).data ?? [];
  const unansweredShifts =
    useShifts({ from, status: 'assigned', memberId: useUser().id }).data ?? [];
  const shifts = [
    ...(isOwner ? unfilledShifts : []),
    ...unansweredShifts,
  ].filter(shift => dayjs().isBefore(shift.end));
  const hiddenCount = shifts.length - columnCount;

  if (shifts.length === 0) {
    return null;
  }
  return (
    <>
      <Grid columnCount={columnCount}>
        {shifts.slice(0, isExpanded ? undefined : columnCount).map(shift => (
          <ShiftCard key={shift.id} shift={shift} />
        ))}
      </Grid>
      {hiddenCount > 0 && (
        <Button
          variant="link"
          className="-my-2"
          label={
            isExpanded
              ? 'Show fewer'
              : `${formatCount(hiddenCount, 'more shift')} waiting for you`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
