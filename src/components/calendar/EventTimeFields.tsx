import { REPEAT_FREQUENCIES } from '@worksprig/core/calendar';
import dayjs from 'dayjs';
import { useFormikContext } from 'formik';
import { useServices } from '../../context/ServicesContext';
import type { EventFormValues } from '../../hooks/calendar/useEventForm';
import { useFormField } from '../../hooks/useFormField';
import { formatIsoDate } from '../../utils/dates';
import {
  DateField,
  DateTimeField,
  FieldFrame,
  SwitchRow,
  type FieldProps,
} from '../ui';
import { REPEAT_LABELS } from './eventLabels';
import { ValueSelectField } from './ValueSelectField';

const SHORTEST_MONTH_DAY_COUNT = 28;

/** Edits only the date of an instant. */
function DayField({ name, label }: FieldProps) {
  const { DateTimeInput } = useServices();
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <FieldFrame label={label} error={error}>
      <DateTimeInput
        mode="date"
        label={`${label} date`}
        value={new Date(value)}
        onChange={date => setValue(date.toISOString())}
      />
    </FieldFrame>
  );
}

export function EventTimeFields() {
  const { values, setValues } = useFormikContext<EventFormValues>();
  const BoundField = values.allDay ? DayField : DateTimeField;

  function setAllDay(allDay: boolean) {
    // An end at midnight excludes the day that its field would show.
    const end = dayjs(values.end);
    const isMidnight = end.isSame(end.startOf('day'));
    setValues({
      ...values,
      allDay,
      end: (allDay && isMidnight
        ? end.subtract(1, 'minute')
        : end
      ).toISOString(),
    });
  }

  return (
    <>
      <SwitchRow label="All day" isOn={values.allDay} onChange={setAllDay} />
      <BoundField name="start" label="Start" />
      <BoundField name="end" label="End" />
    </>
  );
}

export function EventRepeatFields() {
  const { values, setFieldValue } = useFormikContext<EventFormValues>();
  const { repeat, repeatUntil } = values;
  const start = dayjs(values.start);
  const skipsMonths =
    repeat === 'monthly' && start.date() > SHORTEST_MONTH_DAY_COUNT;
  return (
    <>
      <ValueSelectField
        name="repeat"
        label="Repeat"
        hint={
          skipsMonths
            ? `Months with no day ${start.date()} are skipped.`
            : undefined
        }
        values={[null, ...REPEAT_FREQUENCIES]}
        formatValue={frequency =>
          frequency ? REPEAT_LABELS[frequency] : 'Does not repeat'
        }
      />
      {repeat ? (
        <SwitchRow
          label="Stop repeating on a date"
          isOn={repeatUntil !== null}
          onChange={hasEnd =>
            setFieldValue(
              'repeatUntil',
              hasEnd ? formatIsoDate(start.add(3, 'month')) : null,
            )
          }
        />
      ) : null}
      {repeat && repeatUntil ? (
        <DateField name="repeatUntil" label="Last day" />
      ) : null}
    </>
  );
}
