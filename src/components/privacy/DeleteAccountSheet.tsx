import {
  ACCOUNT_CONFIRMATION_TEXT,
  deleteAccount,
} from '@worksprig/core/privacy';
import type { ReactNode } from 'react';
import { useUser } from '../../hooks/accounts/useSession';
import { useDeleteAccount } from '../../hooks/privacy/useDeletion';
import { Text } from '../ui';
import { TypedConfirmationSheet } from './TypedConfirmationSheet';

export function DeleteAccountSheet({
  onClose,
  children,
}: {
  onClose(): void;
  children?: ReactNode;
}) {
  const { email } = useUser();
  const submitDeletion = useDeleteAccount();
  return (
    <TypedConfirmationSheet
      title="Delete your account?"
      expectedText={ACCOUNT_CONFIRMATION_TEXT}
      operation={deleteAccount}
      onConfirm={submitDeletion}
      onClose={onClose}
    >
      <Text tone="secondary">
        This deletes the account of {email}. It can’t be undone.
      </Text>
      {children}
    </TypedConfirmationSheet>
  );
}
