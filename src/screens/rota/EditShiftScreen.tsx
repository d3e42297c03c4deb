import { getShift } from '@worksprig/core/rota';
import { ShiftForm } from '../../components/rota/ShiftForm';
import { QueryView } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';
import { formatIsoDate, formatTime } from '../../utils/dates';

export function EditShiftScreen({
  navigation,
  route,
}: ScreenProps<'EditShift'>) {
  return (
    <QueryView
      query={useOperationQuery(getShift, { id: route.params.id })}
      pageTitle="Edit shift"
    >
      {shift => (
        <ShiftForm
          shift={shift}
          initialValues={{
            rotaName: shift.rotaName,
            memberId: shift.memberId ?? '',
            date: formatIsoDate(shift.start),
            startTime: formatTime(shift.start),
            endTime: formatTime(shift.end),
            extraWeekdays: [],
          }}
          onSaved={navigation.goBack}
        />
      )}
    </QueryView>
  );
}
