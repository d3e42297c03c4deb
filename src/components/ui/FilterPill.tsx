import { useState, type ReactNode } from 'react';
import type { Option } from '../../services/components';
import { OptionSheet } from './OptionSheet';
import { Pill } from './Pill';

interface FilterPillProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Choosing the selected option again clears the filter. */
  onChange(value: Value | undefined): void;
  renderFooter?(closeSheet: () => void): ReactNode;
}

export function FilterPill<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderFooter,
}: FilterPillProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Pill
        label={selectedLabel ?? label}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={value ? [value] : []}
          footer={renderFooter?.(closeSheet)}
          onClose={closeSheet}
          onSelect={selected => {
            onChange(selected === value ? undefined : selected);
            closeSheet();
          }}
        />
      )}
    </>
  );
}
