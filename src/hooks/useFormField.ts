import { useField, useFormikContext } from 'formik';

/** Connects a control to the field `name` of the surrounding form. */
export function useFormField<Value>(name: string) {
  const [{ value }, { error, touched }, { setValue, setTouched }] =
    useField<Value>(name);
  const { submitCount } = useFormikContext();
  // The errors of a list field, such as tags, arrive as a sparse array.
  const message: unknown = Array.isArray(error) ? error.find(Boolean) : error;
  return {
    value,
    error:
      typeof message === 'string' && (touched || submitCount > 0)
        ? message
        : undefined,
    setValue: (newValue: Value) => {
      setValue(newValue);
    },
    markTouched: () => {
      setTouched(true);
    },
  };
}
