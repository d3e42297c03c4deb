import { joinDetails } from '@worksprig/core/common';
import {
  createShifts,
  formatHours,
  getDurationMin,
  updateShift,
} from '@worksprig/core/rota';
import dayjs from 'dayjs';
import { View } from 'react-native';
import {
  getShiftRange,
  isOvernight,
  useShiftForm,
  type ShiftFormOptions,
} from '../../hooks/rota/useShiftForm';
import { useRotaNames } from '../../hooks/rota/useShifts';
import { useFormField } from '../../hooks/useFormField';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { formatDatedRange, listWeekDates } from '../../utils/calendarDates';
import {
  DateField,
  FieldFrame,
  FormPage,
  Grid,
  Notice,
  Pill,
  PillRow,
  SelectField,
  Text,
  TextField,
  TimeField,
} from '../ui';

function RotaNameField() {
  const { value, setValue } = useFormField<string>('rotaName');
  const rotaNames = useRotaNames();
  return (
    <View className="gap-2">
      <TextField
        name="rotaName"
        label="Rota"
        placeholder={
          rotaNames.length > 0
            ? 'Choose below, or name a new one'
            : 'Front desk'
        }
      />
      {rotaNames.length > 0 && (
        <PillRow>
          {rotaNames.map(name => (
            <Pill
              key={name}
              label={name}
              isSelected={name === value}
              onPress={() => setValue(name)}
            />
          ))}
        </PillRow>
      )}
    </View>
  );
}

function ExtraDaysField({ date }: { date: string }) {
  const { value: weekdays, setValue } = useFormField<number[]>('extraWeekdays');
  return (
    <FieldFrame label="Days that week">
      <View className="flex-row flex-wrap gap-2">
        {listWeekDates(date).map(day => {
          const weekday = dayjs(day).day();
          const isExtra = weekdays.includes(weekday);
          return (
            <Pill
              key={day}
              label={dayjs(day).format('ddd D')}
              isSelected={isExtra || day === date}
              isDisabled={day === date}
              onPress={() =>
                setValue(
                  isExtra
                    ? weekdays.filter(other => other !== weekday)
                    : [...weekdays, weekday],
                )
              }
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

export function ShiftForm(options: ShiftFormOptions) {
  const isNew = options.shift === undefined;
  const { form, clashes } = useShiftForm(options);
  const { values } = form;
  return (
    <FormPage
      form={form}
      title={isNew ? 'New shift' : 'Edit shift'}
      submitLabel={isNew ? 'Assign' : 'Save'}
      operation={isNew ? createShifts : updateShift}
    >
      <RotaNameField />
      <SelectField
        name="memberId"
        label="Member"
        options={useMembers().options}
      />
      <DateField name="date" label="Date" />
      <View className="gap-1.5">
        <Grid columnCount={2}>
          <TimeField name="startTime" label="Start" />
          <TimeField name="endTime" label="End" />
        </Grid>
        <Text variant="small" tone="muted">
          {joinDetails(
            formatHours(getDurationMin(getShiftRange(values))),
            isOvernight(values) && 'Ends the next day',
          )}
        </Text>
      </View>
      {clashes.map(clash => (
        <Notice
          key={clash.id}
          status="warning"
          message={`Clashes with ${clash.rotaName}, ${formatDatedRange(clash)}.`}
        />
      ))}
      {isNew && <ExtraDaysField date={values.date} />}
    </FormPage>
  );
}
