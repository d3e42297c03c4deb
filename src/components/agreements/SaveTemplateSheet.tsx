import {
  createAgreementTemplate,
  type Agreement,
} from '@worksprig/core/agreements';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import { FormSheet, showToast, Text, TextField } from '../ui';

export function SaveTemplateSheet({
  agreement,
  onClose,
}: {
  agreement: Agreement;
  onClose(): void;
}) {
  const call = useApiCall();
  const form = useForm({
    schema: createAgreementTemplate.input,
    initialValues: {
      agreementId: agreement.id,
      title: agreement.title,
      message: agreement.message,
    },
    async onSubmit(values) {
      await call(createAgreementTemplate, values);
      showToast('Template saved');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Save as template"
      submitLabel="Save template"
      operation={createAgreementTemplate}
      onClose={onClose}
    >
      <Text tone="secondary">
        Everyone in the workspace can then read and send the unsigned document.
        Signers from your team stay, and you choose the others each time.
      </Text>
      <TextField name="title" label="Template name" />
      <TextField name="message" label="Usual message" multiline />
    </FormSheet>
  );
}
