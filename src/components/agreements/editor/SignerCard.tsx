import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import type { DraftSigner } from '../../../hooks/agreements/useDraftForm';
import {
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
  Text,
  TextField,
  useConfirm,
} from '../../ui';
import { SignerNumber } from './SignerNumber';

export function SignerCard({
  signer,
  index,
}: {
  signer: DraftSigner;
  index: number;
}) {
  const confirm = useConfirm();
  const isWide = useIsWide();
  const { signers, moveSigner, updateSigner, removeSigner, countFields } =
    useDraftSigners();
  const [isPickingContact, setIsPickingContact] = useState(false);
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
      <Grid columnCount={isWide ? 2 : 1}>
        <TextField name={`signers.${index}.name`} label="Name" kind="name" />
        <TextField name={`signers.${index}.email`} label="Email" kind="email" />
      </Grid>
      {signer.email === '' && (
        <Button
          label="Fill in from a contact"
          icon="account-multiple-outline"
          variant="link"
          className="-mb-2 self-start"
          onPress={() => setIsPickingContact(true)}
        />
      )}
      {isPickingContact && (
        <ContactPickerSheet
          onSelect={contact =>
            updateSigner(signer, getContactIdentity(contact))
          }
          onClose={() => setIsPickingContact(false)}
        />
      )}
    </Card>
  );
}
