import { updateAgentSettings } from '@worksprig/core/agent';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useSavedSwitch } from '../../hooks/settings/useSavedSwitch';
import { Card, Notice, SwitchRow } from '../ui';

export function AutoApproveCard({ isEnabled }: { isEnabled: boolean }) {
  const isOwner = useWorkspace().role === 'owner';
  const switchProps = useSavedSwitch(isEnabled, (call, autoApprove) =>
    call(updateAgentSettings, { autoApprove }),
  );
  return (
    <Card>
      <SwitchRow
        {...switchProps}
        label="Auto-approve"
        hint="The agent tags contacts and makes segments, drafts and designs without asking, in everyone’s tasks. Each step is logged in the owner’s name."
        isDisabled={switchProps.isDisabled || !isOwner}
      />
      {!isOwner && (
        <Notice status="neutral" message="Only the owner can change this." />
      )}
    </Card>
  );
}
