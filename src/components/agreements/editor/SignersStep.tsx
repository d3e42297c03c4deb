import {
  MAX_SIGNER_COUNT,
  type DocumentPreview,
} from '@worksprig/core/agreements';
import { formatCount } from '@worksprig/core/common';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../../hooks/accounts/useSession';
import { usePdfUpload } from '../../../hooks/agreements/useAgreementActions';
import type {
  DraftSigner,
  DraftValues,
} from '../../../hooks/agreements/useDraftForm';
import {
  BLANK_IDENTITY,
  getContactIdentity,
  useDraftSigners,
} from '../../../hooks/agreements/useDraftSigners';
import { useIsWide } from '../../../hooks/useIsWide';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import {
  Button,
  Card,
  Grid,
  IconButton,
  Pill,
  Text,
  TextField,
  useConfirm,
} from '../../ui';
import { DocumentSummary } from '../DocumentSummary';
import { SignerNumber } from './SignerNumber';

function SignerCard({ signer, index }: { signer: DraftSigner; index: number }) {
  const confirm = useConfirm();
  const { signers, moveSigner, removeSigner, countFields } = useDraftSigners();
  const label = `Signer ${index + 1}`;

  async function requestRemoval() {
    const fieldCount = countFields(signer);
    const isConfirmed =
      fieldCount === 0 ||
      (await confirm({
        title: `Remove ${signer.name || label}?`,
        message: `This also removes their ${formatCount(fieldCount, 'field')}.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      removeSigner(signer);
    }
  }

  return (
    <Card>
      <View className="-mr-2 -mt-2 flex-row items-center">
        <SignerNumber index={index} />
        <Text variant="heading" className="ml-2 flex-1">
          {label}
        </Text>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            label={`Move ${label} earlier`}
            variant="plain"
            onPress={() => moveSigner(signer, index - 1)}
          />
        )}
        {index < signers.length - 1 && (
          <IconButton
            icon="arrow-down"
            label={`Move ${label} later`}
            variant="plain"
            onPress={() => moveSigner(signer, index + 1)}
          />
        )}
        <IconButton
          icon="close"
          label={`Remove ${label}`}
          variant="plain"
          onPress={requestRemoval}
        />
      </View>
      <Grid columnCount={useIsWide() ? 2 : 1}>
        <TextField name={`signers.${index}.name`} label="Name" kind="name" />
        <TextField name={`signers.${index}.email`} label="Email" kind="email" />
      </Grid>
    </Card>
  );
}

function ReplaceDocumentButton() {
  const { setValues } = useFormikContext<DraftValues>();
  const upload = usePdfUpload(({ id, pages }) =>
    setValues(values => ({
      ...values,
      fileRef: id,
      fields: values.fields.filter(field => pages?.[field.page - 1]),
    })),
  );
  return (
    <Button
      label="Replace"
      variant="link"
      isLoading={upload.progress !== undefined}
      onPress={upload.run}
    />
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
      <DocumentSummary preview={preview} action={<ReplaceDocumentButton />} />
      <TextField name="title" label="Title" />
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          Signers
        </Text>
        <Text variant="small" tone="muted">
          They sign in this order. Each is emailed when it’s their turn.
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
