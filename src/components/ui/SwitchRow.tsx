import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-4 py-1"
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-7 w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-action' : 'items-start bg-neutral'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
