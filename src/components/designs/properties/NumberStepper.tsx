import {
  clampNumber,
  roundToHundredths,
  type NumberRange,
} from '@worksprig/core/designs';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton, Text } from '../../ui';

interface NumberStepperProps {
  label: string;
  value: number;
  range: NumberRange;
  step: number;
  /** Shows `value`, a fraction, multiplied by 100. */
  isPercentage?: boolean;
  hidesLabel?: boolean;
  onChange(value: number): void;
}

export function NumberStepper({
  label,
  value,
  range,
  step,
  isPercentage,
  hidesLabel,
  onChange,
}: NumberStepperProps) {
  // What the user is typing, which may not be a valid number yet.
  const [typedText, setTypedText] = useState<string>();
  const displayFactor = isPercentage ? 100 : 1;

  function changeBy(difference: number) {
    setTypedText(undefined);
    onChange(roundToHundredths(clampNumber(value + difference, range)));
  }

  function handleChangeText(text: string) {
    setTypedText(text);
    const typedValue = parseFloat(text) / displayFactor;
    if (Number.isFinite(typedValue)) {
      onChange(clampNumber(typedValue, range));
    }
  }

  return (
    <View className="flex-row items-center rounded-full bg-raised">
      {!hidesLabel && (
        <Text variant="label" className="grow pl-4">
          {isPercentage ? `${label} %` : label}
        </Text>
      )}
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        variant="plain"
        isDisabled={value <= range.min}
        onPress={() => changeBy(-step)}
      />
      <TextInput
        aria-label={label}
        keyboardType={range.min < 0 ? 'numbers-and-punctuation' : 'number-pad'}
        enterKeyHint="done"
        selectTextOnFocus
        value={typedText ?? String(Math.round(value * displayFactor))}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(undefined)}
        className="min-h-11 w-12 p-0 text-center font-semibold text-[16px] text-ink"
      />
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        variant="plain"
        isDisabled={value >= range.max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}
