import { joinDetails } from '@worksprig/core/common';
import {
  findClashes,
  formatHours,
  sumFilledMinutes,
  type Shift,
} from '@worksprig/core/rota';
import { useShifts } from '../../hooks/rota/useShifts';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { getRangeFilter, getWeekStart } from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';
import { OptionSheet } from '../ui';

interface ReassignSheetProps {
  shift: Shift;
  onSelect(memberId: string): void;
  onClose(): void;
}

/** Lists the members with their hours that week, and whether each is free for `shift`. */
export function ReassignSheet({
  shift,
  onSelect,
  onClose,
}: ReassignSheetProps) {
  const weekShifts = useShifts(
    getRangeFilter(getWeekStart(formatIsoDate(shift.start)), 7),
  ).data;

  function describeAvailability(memberId: string): string | undefined {
    if (memberId === shift.memberId) {
      return 'Declined this shift';
    }
    const shifts = weekShifts?.filter(other => other.memberId === memberId);
    return (
      shifts &&
      joinDetails(
        findClashes(shifts, [shift]).length > 0
          ? 'Has another shift then'
          : 'No other shift then',
        `${formatHours(sumFilledMinutes(shifts))} that week`,
      )
    );
  }

  return (
    <OptionSheet
      title="Reassign to"
      options={useMembers().options.map(option => ({
        ...option,
        description: describeAvailability(option.value),
      }))}
      selectedValues={[]}
      onClose={onClose}
      onSelect={memberId => {
        onClose();
        onSelect(memberId);
      }}
    />
  );
}
