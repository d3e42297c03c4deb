import dayjs from 'dayjs';
import { useFormField } from '../../../hooks/useFormField';
import { formatIsoDate } from '../../../utils/dates';
import {
  DateField,
  DateTimeField,
  FieldFrame,
  SelectButton,
  SwitchRow,
  type FieldProps,
} from '../../ui';

/** Keeps the form that the value has: a date, an instant or none. */
export function DateOrInstantField(props: FieldProps) {
  const { value, setValue } = useFormField<string | null>(props.name);
  if (!value) {
    return (
      <FieldFrame label={props.label}>
        <SelectButton
          label={props.label}
          text={undefined}
          placeholder="None"
          icon="calendar-outline"
          onPress={() => setValue(formatIsoDate())}
        />
      </FieldFrame>
    );
  }
  return value.includes('T') ? (
    <DateTimeField {...props} />
  ) : (
    <DateField {...props} />
  );
}

export function SendTimeField(props: FieldProps) {
  const { value, setValue } = useFormField<string | null>(props.name);
  const tomorrowMorning = dayjs().add(1, 'day').hour(9).startOf('hour');
  return (
    <>
      <SwitchRow
        label="Send later"
        isOn={value !== null}
        onChange={isOn => setValue(isOn ? tomorrowMorning.toISOString() : null)}
      />
      {value ? <DateTimeField {...props} /> : null}
    </>
  );
}
