import type { WeeklyWindow } from '@worksprig/core/booking';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_HOURS } from '../../hooks/booking/useBookingPageForm';
import { useFormField } from '../../hooks/useFormField';
import { formatTime } from '../../utils/dates';
import { Checkbox, FieldFrame, IconButton, RowGroup, Text } from '../ui';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const END_OF_DAY = '24:00';
// No zone changed its clocks on this date, so every time of day exists on it.
const REFERENCE_DATE = '2020-01-08';

function parseTime(time: string) {
  return dayjs(`${REFERENCE_DATE}T${time}`);
}

/** As an end, midnight is the end of the day rather than its start. */
function formatEndTime(value: Date | dayjs.Dayjs): string {
  return formatTime(value).replace('00:00', END_OF_DAY);
}

/** One hour, starting an hour after `previous` ends, if the day has room for it. */
function suggestNextHours(previous: WeeklyWindow) {
  const start = parseTime(previous.to).add(1, 'hour');
  return previous.to <= '22:00'
    ? { from: formatTime(start), to: formatEndTime(start.add(1, 'hour')) }
    : DEFAULT_HOURS;
}

function WindowRow({
  index,
  dayName,
  onRemove,
}: {
  index: number;
  dayName: string;
  onRemove(): void;
}) {
  const { DateTimeInput } = useServices();
  const from = useFormField<string>(`windows.${index}.from`);
  const to = useFormField<string>(`windows.${index}.to`);
  return (
    <View className="gap-1 pb-2">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DateTimeInput
            mode="time"
            label={`${dayName} from`}
            value={parseTime(from.value).toDate()}
            onChange={value => from.setValue(formatTime(value))}
          />
        </View>
        <Text tone="muted">–</Text>
        <View className="flex-1">
          <DateTimeInput
            mode="time"
            label={`${dayName} to`}
            value={parseTime(to.value).toDate()}
            onChange={value => to.setValue(formatEndTime(value))}
          />
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={`Remove ${dayName} ${from.value}–${to.value}`}
          onPress={onRemove}
        />
      </View>
      {to.error ? (
        <Text role="alert" variant="small" tone="danger-ink">
          {to.error}
        </Text>
      ) : null}
    </View>
  );
}

function WeekdayWindows({ weekday }: { weekday: number }) {
  const { value: windows, setValue } = useFormField<WeeklyWindow[]>('windows');
  const dayName = dayjs(REFERENCE_DATE).day(weekday).format('dddd');
  const dayWindows = windows.filter(entry => entry.weekday === weekday);
  const lastWindow = dayWindows.at(-1);

  function setOpen(isOpen: boolean) {
    setValue(
      isOpen
        ? [...windows, { weekday, ...DEFAULT_HOURS }]
        : windows.filter(entry => entry.weekday !== weekday),
    );
  }

  function copyToOpenDays() {
    const openWeekdays = [...new Set(windows.map(entry => entry.weekday))];
    setValue(
      openWeekdays.flatMap(openWeekday =>
        dayWindows.map(entry => ({ ...entry, weekday: openWeekday })),
      ),
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Checkbox
            label={dayName}
            isChecked={lastWindow !== undefined}
            onChange={setOpen}
          />
        </View>
        {lastWindow ? (
          <>
            <IconButton
              icon="content-copy"
              variant="plain"
              label={`Copy ${dayName} to all open days`}
              onPress={copyToOpenDays}
            />
            <IconButton
              icon="plus"
              variant="plain"
              label={`Add hours on ${dayName}`}
              onPress={() =>
                setValue([
                  ...windows,
                  { weekday, ...suggestNextHours(lastWindow) },
                ])
              }
            />
          </>
        ) : (
          <Text variant="small" tone="muted">
            Closed
          </Text>
        )}
      </View>
      {dayWindows.map(entry => {
        const index = windows.indexOf(entry);
        return (
          <WindowRow
            key={index}
            index={index}
            dayName={dayName}
            onRemove={() => setValue(windows.filter(other => other !== entry))}
          />
        );
      })}
    </View>
  );
}

export function WeeklyWindowsField() {
  return (
    <FieldFrame label="Weekly hours" error={useFormField('windows').error}>
      <RowGroup>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <WeekdayWindows key={weekday} weekday={weekday} />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
