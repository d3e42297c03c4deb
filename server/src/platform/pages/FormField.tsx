import type { InputHTMLAttributes } from 'react';

interface FormFieldProps extends InputHTMLAttributes<
  HTMLInputElement | HTMLTextAreaElement
> {
  name: string;
  label: string;
  error?: string;
  isMultiline?: boolean;
}

export function FormField({
  label,
  error,
  isMultiline,
  ...inputProps
}: FormFieldProps) {
  const id = inputProps.id ?? inputProps.name;
  const Input = isMultiline ? 'textarea' : 'input';
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        {...inputProps}
        id={id}
        aria-invalid={error ? true : undefined}
        aria-describedby={error && `${id}-error`}
      />
      {error && (
        <p className="error" id={`${id}-error`}>
          {error}
        </p>
      )}
    </div>
  );
}
