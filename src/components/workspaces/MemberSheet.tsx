import { getUserName } from '@worksprig/core/accounts';
import { joinDetails } from '@worksprig/core/common';
import {
  removeMember,
  transferOwnership,
  updateMember,
  type Member,
} from '@worksprig/core/workspaces';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useSavedSwitch } from '../../hooks/settings/useSavedSwitch';
import { formatDate } from '../../utils/dates';
import { Button, OnlineButton, Sheet, SwitchRow, Text } from '../ui';

/** What the owner can do to another member. */
export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose(): void;
}) {
  const { id } = member;
  const name = getUserName(member);
  const approvalSwitch = useSavedSwitch(
    member.canApproveAgent,
    (call, canApproveAgent) => call(updateMember, { id, canApproveAgent }),
  );
  const confirmTransfer = useConfirmedCall(
    transferOwnership,
    { id },
    {
      title: `Make ${name} the owner?`,
      message:
        'They will manage members, credits and settings. You become a member, and only they can undo this.',
      confirmLabel: 'Transfer ownership',
      successMessage: `${name} is now the owner`,
      onSuccess: onClose,
    },
  );
  const confirmRemoval = useConfirmedCall(
    removeMember,
    { id },
    {
      title: `Remove ${name}?`,
      message:
        'They lose access at once, and their API keys stop working. Their follow-ups, shifts, booking pages and agreements pass to you.',
      confirmLabel: 'Remove',
      successMessage: `${name} was removed`,
      onSuccess: onClose,
    },
  );
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="small" tone="muted">
        {joinDetails(member.email, `Joined ${formatDate(member.createdAt)}`)}
      </Text>
      <SwitchRow
        label="Can approve agent actions"
        hint="Including those that send email or delete records."
        {...approvalSwitch}
      />
      <Button
        label="Make owner"
        icon="crown-outline"
        variant="secondary"
        isDisabled={approvalSwitch.isDisabled}
        onPress={confirmTransfer}
      />
      <OnlineButton
        operation={removeMember}
        label="Remove from workspace"
        icon="account-remove-outline"
        variant="danger"
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
