import { Icon } from '../src/components/ui';
import type { OptionPickerProps } from '../src/services/components';
import { CONTROL_CLASS_NAME } from './controlClassName';

export function OptionPicker({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps) {
  return (
    <div className="relative flex w-full min-w-0 items-center">
      <select
        aria-label={label}
        className={`${CONTROL_CLASS_NAME} appearance-none truncate pr-9`}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <span className="pointer-events-none absolute right-3">
        <Icon name="chevron-down" size={20} tone="muted" />
      </span>
    </div>
  );
}
