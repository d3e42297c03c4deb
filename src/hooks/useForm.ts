import { ApiError, getErrorMessage } from '@worksprig/core/client';
import { validateInput, type FieldErrors } from '@worksprig/core/common';
import { getIn, setIn, useFormik, type FormikValues } from 'formik';
import type * as z from 'zod';

interface FormOptions<Values, Schema extends z.ZodType> {
  /** Usually the operation's own input schema, so that form and server share their rules. */
  schema: Schema;
  initialValues: Values;
  /** A thrown `ApiError` is shown beside its fields, and any other failure as the form's `status`. */
  onSubmit(values: z.output<Schema>): Promise<unknown>;
}

function nestErrors(errors: FieldErrors) {
  return Object.entries(errors).reduce(
    (nested, [path, message]) => setIn(nested, path, message),
    {},
  );
}

export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Schema>) {
  return useFormik<Values>({
    initialValues,
    // Validation on blur would clear an error that the server reported.
    validateOnBlur: false,
    validate(values) {
      const result = validateInput(schema, values);
      return result.success ? {} : nestErrors(result.errors);
    },
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const errors =
          (error instanceof ApiError && error.problem.errors) || {};
        if (
          Object.keys(errors).some(path => getIn(values, path) !== undefined)
        ) {
          setErrors(nestErrors(errors));
        } else {
          setStatus(getErrorMessage(error));
        }
      }
    },
  });
}

export type FormState<Values extends FormikValues> = ReturnType<
  typeof useFormik<Values>
>;

/** The entries of `values` that differ from `original`, for a PATCH. */
export function pickChangedFields<Values extends object>(
  values: Values,
  original: object,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(getIn(original, name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
