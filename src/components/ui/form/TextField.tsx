import { useFormField } from '../../../hooks/useFormField';
import { Input, type InputProps } from '../Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & InputProps) {
  const { value, error, setValue, markTouched } = useFormField<
    string | null | undefined
  >(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        label={label}
        value={value ?? ''}
        onChangeText={setValue}
        onBlur={markTouched}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Stores an integer. Other text is stored as typed, so that the schema reports it. */
export function NumberField(props: FieldProps & InputProps) {
  const { value, setValue } = useFormField<number | string | undefined>(
    props.name,
  );
  return (
    <TextField
      kind="number"
      value={String(value ?? '')}
      onChangeText={text =>
        setValue(/^\d{1,15}$/.test(text.trim()) ? Number(text) : text)
      }
      {...props}
    />
  );
}
