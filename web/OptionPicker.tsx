import type { OptionPickerProps } from '../src/services/components';
import { CONTROL_CLASS_NAME } from './controlClassName';

export function OptionPicker({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps) {
  return (
    <select
      aria-label={label}
      className={CONTROL_CLASS_NAME}
      value={value}
      onChange={event => onChange(event.target.value)}
    >
      {options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
