import {
  ACCOUNT_DELETION_EFFECTS,
  deleteAccount,
} from '@worksprig/core/privacy';
import { useState } from 'react';
import { AccountExportCard } from '../../components/privacy/AccountExportCard';
import { DeleteAccountSheet } from '../../components/privacy/DeleteAccountSheet';
import { DeletionEffects } from '../../components/privacy/DeletionEffects';
import { OwnedWorkspaceCard } from '../../components/privacy/OwnedWorkspaceCard';
import { OnlineButton, Page } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useSession';
import { useOwnedWorkspaces } from '../../hooks/privacy/useDeletion';

export function DeleteAccountScreen() {
  const { email } = useUser();
  const ownedWorkspaces = useOwnedWorkspaces();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Page
      title="Delete account"
      subtitle={email}
      layout="form"
      footer={
        <OnlineButton
          operation={deleteAccount}
          label="Delete my account"
          icon="account-remove-outline"
          variant="danger"
          isDisabled={ownedWorkspaces.length > 0}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {ownedWorkspaces.map(workspace => (
        <OwnedWorkspaceCard key={workspace.id} workspace={workspace} />
      ))}
      <DeletionEffects effects={ACCOUNT_DELETION_EFFECTS} />
      <AccountExportCard title="Download a copy first" />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </Page>
  );
}
