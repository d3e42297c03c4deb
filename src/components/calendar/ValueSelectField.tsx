import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { FieldFrame, OptionSheet, SelectButton, type FieldProps } from '../ui';

interface ValueSelectFieldProps<Value> extends FieldProps {
  values: readonly Value[];
  formatValue(value: Value): string;
}

/** Like `SelectField`, for values that are not all strings, such as numbers and null. */
export function ValueSelectField<Value extends string | number | null>({
  name,
  label,
  hint,
  values,
  formatValue,
}: ValueSelectFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(key: string) {
    const selectedValue = values.find(candidate => String(candidate) === key);
    if (selectedValue !== undefined) {
      setValue(selectedValue);
    }
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        text={formatValue(value)}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={values.map(option => ({
            value: String(option),
            label: formatValue(option),
          }))}
          selectedValues={[String(value)]}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
