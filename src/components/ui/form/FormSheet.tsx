import { FormikProvider, type FormikValues } from 'formik';
import { DISCARD_CONFIRMATION } from '../../../hooks/useDiscardGuard';
import type { FormState } from '../../../hooks/useForm';
import { useConfirm } from '../ConfirmProvider';
import { Sheet, type SheetProps } from '../Sheet';
import { SubmitButton, type SubmitProps } from './SubmitButton';

interface FormSheetProps<Values extends FormikValues>
  extends Omit<SheetProps, 'footer'>, SubmitProps {
  form: FormState<Values>;
}

/** A short form in a sheet. Its `onSubmit` should close the sheet. */
export function FormSheet<Values extends FormikValues>({
  form,
  title,
  onClose,
  ScrollWrapper,
  children,
  ...submitProps
}: FormSheetProps<Values>) {
  const confirm = useConfirm();

  async function requestClose() {
    if (!form.dirty || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        title={title}
        onClose={requestClose}
        ScrollWrapper={ScrollWrapper}
        footer={<SubmitButton {...submitProps} />}
      >
        {children}
      </Sheet>
    </FormikProvider>
  );
}
