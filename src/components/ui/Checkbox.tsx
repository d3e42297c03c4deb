import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
  isDisabled,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={`min-h-11 min-w-11 flex-row items-center gap-3 ${isLabelHidden ? 'justify-center' : ''}`}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        tone={isChecked ? 'action' : 'muted'}
      />
      {!isLabelHidden && <Text className="flex-1">{label}</Text>}
    </Touchable>
  );
}
