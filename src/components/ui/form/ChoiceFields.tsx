import { useFormField } from '../../../hooks/useFormField';
import type { Option } from '../../../services/components';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function SwitchField({ name, ...rowProps }: FieldProps) {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow {...rowProps} isOn={value} onChange={setValue} />;
}

/** A choice among two to four short options. */
export function SegmentedField({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: readonly Option[] }) {
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
