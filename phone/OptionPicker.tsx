import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import type { OptionPickerProps } from '../src/services/components';
import { useThemeColors } from '../src/theme/useThemeColors';
import { PickerSheetButton } from './PickerSheetButton';

export function OptionPicker({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps) {
  const { ink, muted } = useThemeColors();
  const textStyle = { color: ink };
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selected => onChange(selected)}
      style={textStyle}
      itemStyle={textStyle}
      dropdownIconColor={muted}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );

  if (Platform.OS === 'android') {
    return (
      <View className="rounded-lg border border-outline bg-surface">
        {picker}
      </View>
    );
  }
  return (
    <PickerSheetButton
      label={label}
      text={options.find(option => option.value === value)?.label}
    >
      {picker}
    </PickerSheetButton>
  );
}
