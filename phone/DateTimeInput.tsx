import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, View } from 'react-native';
import { SelectButton } from '../src/components/ui';
import type { DateTimeInputProps } from '../src/services/components';
import { PickerSheetButton } from './PickerSheetButton';

const MODES = {
  date: { format: 'D MMM YYYY', icon: 'calendar-month-outline' },
  time: { format: 'HH:mm', icon: 'clock-outline' },
} as const;

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  const buttonProps = {
    label,
    text: dayjs(value).format(MODES[mode].format),
    icon: MODES[mode].icon,
  };
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'android') {
    return (
      <SelectButton
        {...buttonProps}
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })
        }
      />
    );
  }
  return (
    <PickerSheetButton {...buttonProps}>
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="spinner"
        />
      </View>
    </PickerSheetButton>
  );
}
