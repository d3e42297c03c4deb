import { FormikProvider, type FormikValues } from 'formik';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { FormState } from '../../../hooks/useForm';
import { Page, type PageProps } from '../Page';
import { Text } from '../Text';
import { SubmitButton, type SubmitProps } from './SubmitButton';

interface FormPageProps<Values extends FormikValues>
  extends Omit<PageProps, 'layout' | 'footer'>, SubmitProps {
  form: FormState<Values>;
}

/** A screen that is one form. Its `onSubmit` should navigate away or reset the form. */
export function FormPage<Values extends FormikValues>({
  form,
  submitLabel,
  operation,
  isDestructive,
  ...pageProps
}: FormPageProps<Values>) {
  useDiscardGuard(form.dirty && !form.isSubmitting);
  const footer = (
    <>
      {/* The invalid field may be scrolled out of view. */}
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="small" tone="danger-ink">
          Check the fields marked in red.
        </Text>
      )}
      <SubmitButton
        submitLabel={submitLabel}
        operation={operation}
        isDestructive={isDestructive}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Page {...pageProps} layout="form" footer={footer} />
    </FormikProvider>
  );
}
