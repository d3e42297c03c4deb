import {
  MAX_SIGNER_COUNT,
  type DocumentPreview,
} from '@worksprig/core/agreements';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../../hooks/accounts/useSession';
import { usePdfUpload } from '../../../hooks/agreements/useAgreementActions';
import type { DraftValues } from '../../../hooks/agreements/useDraftForm';
import {
  BLANK_IDENTITY,
  getContactIdentity,
  useDraftSigners,
} from '../../../hooks/agreements/useDraftSigners';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import { Button, Notice, Pill, Text, TextField } from '../../ui';
import { DocumentSummary } from '../DocumentSummary';
import { SignerCard } from './SignerCard';

function DocumentRow({ preview }: { preview: DocumentPreview | undefined }) {
  const { setValues } = useFormikContext<DraftValues>();
  const upload = usePdfUpload(({ id, pages }) =>
    setValues(values => ({
      ...values,
      fileRef: id,
      fields: values.fields.filter(field => pages?.[field.page - 1]),
    })),
  );
  const replaceButton = (
    <Button
      label="Replace"
      variant="link"
      isLoading={upload.progress !== undefined}
      onPress={upload.run}
    />
  );
  return (
    <View>
      <DocumentSummary preview={preview} action={replaceButton} />
      {upload.errorMessage ? (
        <Notice status="danger" message={upload.errorMessage} />
      ) : null}
    </View>
  );
}

export function SignersStep({
  preview,
}: {
  preview: DocumentPreview | undefined;
}) {
  const user = useUser();
  const { signers, addSigner } = useDraftSigners();
  const [isPickingContact, setIsPickingContact] = useState(false);

  return (
    <>
      <DocumentRow preview={preview} />
      <TextField name="title" label="Title" />
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          Signers
        </Text>
        <Text variant="small" tone="muted">
          Each is emailed in this order, when it’s their turn.
        </Text>
      </View>
      {signers.map((signer, index) => (
        <SignerCard key={signer.id} signer={signer} index={index} />
      ))}
      {signers.length < MAX_SIGNER_COUNT && (
        <View className="flex-row flex-wrap gap-2">
          <Pill
            label="Choose a contact"
            icon="account-multiple-outline"
            onPress={() => setIsPickingContact(true)}
          />
          <Pill
            label="Type an address"
            icon="email-outline"
            onPress={() => addSigner(BLANK_IDENTITY)}
          />
          {!signers.some(signer => signer.email === user.email) && (
            <Pill
              label="Add me"
              icon="account-outline"
              onPress={() => addSigner({ name: user.name, email: user.email })}
            />
          )}
        </View>
      )}
      {isPickingContact && (
        <ContactPickerSheet
          onSelect={contact => addSigner(getContactIdentity(contact))}
          onClose={() => setIsPickingContact(false)}
        />
      )}
    </>
  );
}
