import { ACCOUNT_DELETION_EFFECTS } from '@worksprig/core/privacy';
import { useState } from 'react';
import { Button } from '../ui';
import { AccountExportButton } from './AccountExportButton';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeletionEffects } from './DeletionEffects';

/** For a user with no workspace, who has no Settings screen. */
export function DeleteAccountLink() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete account"
        variant="link"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)}>
          <DeletionEffects effects={ACCOUNT_DELETION_EFFECTS} />
          <AccountExportButton />
        </DeleteAccountSheet>
      )}
    </>
  );
}
