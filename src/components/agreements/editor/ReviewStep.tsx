import { createAgreementTemplate } from '@worksprig/core/agreements';
import { formatCount } from '@worksprig/core/common';
import { useDraftSigners } from '../../../hooks/agreements/useDraftSigners';
import { useFormField } from '../../../hooks/useFormField';
import {
  Badge,
  Card,
  DateTimeField,
  Notice,
  NumberField,
  OnlineButton,
  Row,
  RowGroup,
  TextField,
} from '../../ui';
import { SignerNumber } from './SignerNumber';

interface ReviewStepProps {
  hasDigitalSignature: boolean;
  onSaveTemplate(): void;
}

export function ReviewStep({
  hasDigitalSignature,
  onSaveTemplate,
}: ReviewStepProps) {
  const { signers, countFields } = useDraftSigners();
  // Only a draft from the API has a fixed expiry.
  const hasFixedExpiry =
    useFormField<string | null>('expiresAt').value !== null;
  return (
    <>
      {hasDigitalSignature && (
        <Notice
          status="warning"
          message="This PDF already has a digital signature, which won’t be valid in the completed copy. We keep the original unchanged and attach it to that copy."
        />
      )}
      <Card title="Signing order">
        <RowGroup>
          {signers.map((signer, index) => (
            <Row
              key={signer.id}
              title={signer.name}
              subtitle={signer.email}
              leading={<SignerNumber index={index} />}
              trailing={
                <Badge label={formatCount(countFields(signer), 'field')} />
              }
            />
          ))}
        </RowGroup>
      </Card>
      <TextField
        name="message"
        label="Message"
        hint="Optional. Signers see it in their email and above the document."
        multiline
      />
      {hasFixedExpiry ? (
        <DateTimeField name="expiresAt" label="Expires" />
      ) : (
        <NumberField
          name="expiryDays"
          label="Days until it expires"
          hint="A signer who hasn’t responded gets one automatic reminder."
        />
      )}
      <OnlineButton
        operation={createAgreementTemplate}
        label="Save as template"
        icon="file-document-multiple-outline"
        variant="secondary"
        onPress={onSaveTemplate}
      />
    </>
  );
}
