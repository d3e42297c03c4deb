import { formatCount } from '@worksprig/core/common';
import {
  deleteWorkspace,
  WORKSPACE_DELETION_EFFECTS,
} from '@worksprig/core/privacy';
import { useState } from 'react';
import { DeletionEffects } from '../../components/privacy/DeletionEffects';
import { TypedConfirmationSheet } from '../../components/privacy/TypedConfirmationSheet';
import { WorkspaceExportCard } from '../../components/privacy/WorkspaceExportCard';
import { Notice, OnlineButton, Page, Text } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useDeleteWorkspace } from '../../hooks/privacy/useDeletion';

export function DeleteWorkspaceScreen() {
  const { name, role, creditBalance } = useWorkspace();
  const submitDeletion = useDeleteWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);

  if (role !== 'owner') {
    return (
      <Page title="Delete workspace" subtitle={name} layout="form">
        <Notice
          status="neutral"
          message="Only the owner can delete this workspace."
        />
      </Page>
    );
  }
  return (
    <Page
      title="Delete workspace"
      subtitle={name}
      layout="form"
      footer={
        <OnlineButton
          operation={deleteWorkspace}
          label="Delete this workspace"
          icon="trash-can-outline"
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <WorkspaceExportCard title="Download a copy first" />
      <DeletionEffects effects={WORKSPACE_DELETION_EFFECTS} />
      {isConfirming && (
        <TypedConfirmationSheet
          title="Delete this workspace?"
          expectedText={name}
          operation={deleteWorkspace}
          onConfirm={submitDeletion}
          onClose={() => setIsConfirming(false)}
        >
          <Text tone="secondary">
            This deletes {name} for every member, along with any export that you
            haven’t downloaded. It can’t be undone.
          </Text>
          {creditBalance > 0 && (
            <Notice
              status="warning"
              message={`You’ll lose its ${formatCount(creditBalance, 'credit')}.`}
            />
          )}
        </TypedConfirmationSheet>
      )}
    </Page>
  );
}
