import { useState } from 'react';
import { useFormField } from '../../../hooks/useFormField';
import type { Option } from '../../../services/components';
import { Button } from '../Button';
import { OptionSheet } from '../OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SelectButton } from './SelectButton';

interface SelectFieldProps extends FieldProps {
  options: readonly Option[];
  placeholder?: string;
  /** The field's value is then a list. */
  isMultiple?: boolean;
}

/** A choice from a searchable sheet. */
export function SelectField({
  name,
  label,
  hint,
  options,
  placeholder,
  isMultiple,
}: SelectFieldProps) {
  const { value, error, setValue } = useFormField<
    string | string[] | null | undefined
  >(name);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const selectedValues = [value ?? []].flat();
  const text = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label)
    .join(', ');

  function selectOption(selected: string) {
    if (isMultiple) {
      setValue(
        selectedValues.includes(selected)
          ? selectedValues.filter(other => other !== selected)
          : [...selectedValues, selected],
      );
    } else {
      setValue(selected);
      closeSheet();
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        text={text}
        placeholder={placeholder}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          onSelect={selectOption}
          onClose={closeSheet}
          footer={isMultiple && <Button label="Done" onPress={closeSheet} />}
        />
      )}
    </FieldFrame>
  );
}

/** Turns a record of labels into options, in its key order. */
export function buildOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}
