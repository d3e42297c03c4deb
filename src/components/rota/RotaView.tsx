import { formatCount, joinDetails } from '@worksprig/core/common';
import {
  copyPreviousWeek,
  formatHours,
  sumFilledMinutes,
} from '@worksprig/core/rota';
import { ScrollView, View } from 'react-native';
import { useDataScope } from '../../context/DataScopeProvider';
import { useCopyPreviousWeek } from '../../hooks/rota/useShiftActions';
import { useShifts } from '../../hooks/rota/useShifts';
import { useIsWide } from '../../hooks/useIsWide';
import {
  getRangeFilter,
  getWeekStart,
  listWeekDates,
} from '../../utils/calendarDates';
import {
  Notice,
  OnlineButton,
  QueryView,
  Text,
  useRefreshControl,
} from '../ui';
import { OpenShiftCards } from './OpenShiftCards';
import { RotaGrid, RotaHeader } from './RotaGrid';
import { ShiftLegend } from './ShiftChip';

export function RotaView({
  date,
  rotaName,
}: {
  date: string;
  rotaName: string | undefined;
}) {
  const isWide = useIsWide();
  const weekStart = getWeekStart(date);
  const range = getRangeFilter(weekStart, 7);
  const shiftQuery = useShifts({ ...range, rotaName });
  const copyWeek = useCopyPreviousWeek(weekStart, rotaName);
  const refreshControl = useRefreshControl(useDataScope().refreshQueries);
  // An overnight shift belongs to the day, and so the week, in which it starts.
  const weekShifts = shiftQuery.data?.filter(
    shift => shift.start >= range.from,
  );

  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      // Otherwise this view takes the first tap in the Reassign sheet, to close the keyboard.
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={[1]}
      contentContainerClassName="grow gap-1 px-4 pb-6 pt-1"
    >
      <View className="gap-3 pb-1">
        <OpenShiftCards />
      </View>
      <RotaHeader dates={listWeekDates(date)} shifts={weekShifts ?? []} />
      <QueryView query={{ ...shiftQuery, data: weekShifts }}>
        {shifts => (
          <>
            {shifts.length === 0 && (
              <Notice message="No shifts this week. Tap a day beside a member to add one, or copy last week." />
            )}
            <RotaGrid
              dates={listWeekDates(date)}
              shifts={shifts}
              rotaName={rotaName}
            />
            <View
              className={`mt-2 gap-3 ${isWide ? 'flex-row items-center justify-between' : ''}`}
            >
              <View className="gap-1">
                <Text variant="label">
                  {joinDetails(
                    formatCount(shifts.length, 'shift'),
                    `${formatHours(sumFilledMinutes(shifts))} filled`,
                  )}
                </Text>
                <ShiftLegend />
              </View>
              <OnlineButton
                operation={copyPreviousWeek}
                label="Copy last week"
                icon="content-copy"
                variant="secondary"
                isLoading={copyWeek.isPending}
                onPress={copyWeek.run}
              />
            </View>
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
