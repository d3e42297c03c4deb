import {
  CONSENT_WORDING,
  getFieldLabel,
  isInputField,
  signAgreement,
  submissionSchema,
  suggestInitials,
  type AgreementField,
  type Signer,
} from '@worksprig/core/agreements';
import { View } from 'react-native';
import { useApiCall } from '../../../hooks/useApiCall';
import { useForm } from '../../../hooks/useForm';
import { useFormField } from '../../../hooks/useFormField';
import { Checkbox, FormSheet, showToast, Text, TextField } from '../../ui';
import { SignatureField } from './SignatureField';
import { SignatureGestureRoot } from './SignaturePad';

interface SigningSheetProps {
  signer: Signer;
  /** The signer's own fields. */
  fields: AgreementField[];
  onSigned(): void;
  onClose(): void;
}

function CheckboxField({ name, label }: { name: string; label: string }) {
  const { value, error, setValue } = useFormField<boolean>(name);
  return (
    <View className="gap-1">
      <Checkbox label={label} isChecked={value} onChange={setValue} />
      {error ? (
        <Text role="alert" variant="small" tone="danger-ink">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function SigningSheet({
  signer,
  fields,
  onSigned,
  onClose,
}: SigningSheetProps) {
  const call = useApiCall();
  const inputFields = fields.filter(isInputField);
  const hasInitials = fields.some(field => field.kind === 'initials');
  const form = useForm({
    schema: submissionSchema,
    initialValues: {
      consent: false,
      signature: { strokes: [] },
      initials: hasInitials
        ? { text: suggestInitials(signer.name) }
        : undefined,
      values: Object.fromEntries(
        inputFields.map(field => [
          field.id,
          field.kind === 'text' ? '' : false,
        ]),
      ),
    },
    async onSubmit(submission) {
      await call(signAgreement, { ...submission, id: signer.agreementId });
      showToast('You’ve signed');
      onSigned();
    },
  });

  return (
    <FormSheet
      form={form}
      title={`Sign as ${signer.name}`}
      submitLabel="Sign document"
      operation={signAgreement}
      ScrollWrapper={SignatureGestureRoot}
      onClose={onClose}
    >
      {inputFields.map(field => {
        const Field = field.kind === 'text' ? TextField : CheckboxField;
        return (
          <Field
            key={field.id}
            name={`values.${field.id}`}
            label={`${getFieldLabel(field)} (page ${field.page})`}
          />
        );
      })}
      <SignatureField name="signature" signerName={signer.name} />
      {hasInitials && (
        <TextField
          name="initials.text"
          label="Your initials"
          autoCapitalize="characters"
        />
      )}
      <CheckboxField name="consent" label={CONSENT_WORDING} />
    </FormSheet>
  );
}
