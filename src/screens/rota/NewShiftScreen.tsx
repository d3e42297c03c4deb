import { dateSchema } from '@worksprig/core/common';
import { ShiftForm } from '../../components/rota/ShiftForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { formatIsoDate } from '../../utils/dates';

export function NewShiftScreen({ navigation, route }: ScreenProps<'NewShift'>) {
  const { date, memberId = '', rotaName = '' } = route.params ?? {};
  return (
    <ShiftForm
      initialValues={{
        rotaName,
        memberId,
        date: dateSchema.safeParse(date).data ?? formatIsoDate(),
        startTime: '09:00',
        endTime: '17:00',
        extraWeekdays: [],
      }}
      onSaved={navigation.goBack}
    />
  );
}
