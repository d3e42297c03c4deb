import { dateSchema } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { useForm } from '../../hooks/useForm';
import { useFormField } from '../../hooks/useFormField';
import { addDays, formatDateSpan, listDates } from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';
import { DateField, FieldFrame, FormSheet, Pill } from '../ui';

const dateSpanSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    error: 'Choose a last day that is not before the first.',
  })
  .refine(({ firstDate, lastDate }) => lastDate <= addDays(firstDate, 365), {
    path: ['lastDate'],
    error: 'Add at most a year at a time.',
  });

type DateSpan = z.infer<typeof dateSpanSchema>;

function groupConsecutiveDates(dates: string[]): DateSpan[] {
  const spans: DateSpan[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.lastDate === addDays(date, -1)) {
      lastSpan.lastDate = date;
    } else {
      spans.push({ firstDate: date, lastDate: date });
    }
  }
  return spans;
}

function DaysOffSheet({
  onAdd,
  onClose,
}: {
  onAdd(dates: string[]): void;
  onClose(): void;
}) {
  const tomorrow = addDays(formatIsoDate(), 1);
  const form = useForm({
    schema: dateSpanSchema,
    initialValues: { firstDate: tomorrow, lastDate: tomorrow },
    async onSubmit({ firstDate, lastDate }) {
      onAdd(listDates(firstDate, lastDate));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Add days off"
      submitLabel="Add"
      onClose={onClose}
    >
      <DateField name="firstDate" label="First day" />
      <DateField name="lastDate" label="Last day" />
    </FormSheet>
  );
}

export function DaysOffField() {
  const { value: dates, error, setValue } = useFormField<string[]>('daysOff');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FieldFrame label="Days off" error={error}>
      <View className="flex-row flex-wrap gap-2">
        {groupConsecutiveDates(dates).map(({ firstDate, lastDate }) => (
          <Pill
            key={firstDate}
            label={formatDateSpan(firstDate, lastDate)}
            accessibilityLabel={`Remove ${formatDateSpan(firstDate, lastDate)}`}
            trailingIcon="close"
            onPress={() =>
              setValue(
                dates.filter(date => date < firstDate || date > lastDate),
              )
            }
          />
        ))}
        <Pill
          label="Add days off"
          icon="plus"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <DaysOffSheet
          onAdd={addedDates => setValue([...dates, ...addedDates])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
