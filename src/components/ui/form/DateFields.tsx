import dayjs from 'dayjs';
import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useFormField } from '../../../hooks/useFormField';
import { formatIsoDate, formatTime } from '../../../utils/dates';
import { FieldFrame, type FieldProps } from './FieldFrame';

// No zone changed its clocks on this date, so every time of day exists on it.
const TIME_REFERENCE_DATE = '2020-01-08';

/** Edits a `YYYY-MM-DD` value. */
export function DateField({ name, label, hint }: FieldProps) {
  const { DateTimeInput } = useServices();
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput
        mode="date"
        label={label}
        value={dayjs(value).toDate()}
        onChange={date => setValue(formatIsoDate(date))}
      />
    </FieldFrame>
  );
}

/** Edits an `HH:mm` value. */
export function TimeField({ name, label, hint }: FieldProps) {
  const { DateTimeInput } = useServices();
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput
        mode="time"
        label={label}
        value={dayjs(`${TIME_REFERENCE_DATE}T${value}`).toDate()}
        onChange={date => setValue(formatTime(date))}
      />
    </FieldFrame>
  );
}

/** Edits an ISO instant, shown in the device's zone. */
export function DateTimeField({ name, label, hint }: FieldProps) {
  const { DateTimeInput } = useServices();
  const { value, error, setValue } = useFormField<string>(name);
  const inputProps = {
    value: new Date(value),
    onChange: (date: Date) => setValue(date.toISOString()),
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="flex-row gap-2">
        <View className="flex-[6]">
          <DateTimeInput mode="date" label={`${label} date`} {...inputProps} />
        </View>
        <View className="flex-[5]">
          <DateTimeInput mode="time" label={`${label} time`} {...inputProps} />
        </View>
      </View>
    </FieldFrame>
  );
}
