import { formatCount, LIMITS } from '@worksprig/core/common';
import { leaveWorkspace, listMembers } from '@worksprig/core/workspaces';
import { useState } from 'react';
import {
  Button,
  Card,
  OnlineButton,
  Page,
  QueryView,
  RowGroup,
} from '../../components/ui';
import { InviteSheet } from '../../components/workspaces/InviteSheet';
import { MemberRow } from '../../components/workspaces/MemberRow';
import { SentInvitations } from '../../components/workspaces/SentInvitations';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { createOpenAction } from '../../navigation/destinations';
import type { ScreenProps } from '../../navigation/routeParams';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { id, name, role } = useWorkspace();
  const members = useOperationQuery(listMembers, { limit: LIMITS.pageSize });
  const [isInviting, setIsInviting] = useState(false);
  const confirmLeave = useConfirmedCall(
    leaveWorkspace,
    { id },
    {
      title: `Leave ${name}?`,
      message:
        'Your follow-ups, shifts, booking pages and agreements pass to the owner, and your API keys stop working. You would need a new invitation to return.',
      confirmLabel: 'Leave',
      successMessage: `You left ${name}`,
      onSuccess: () => navigation.dispatch(createOpenAction('Home')),
    },
  );
  const isOwner = role === 'owner';

  return (
    <Page
      title="Members and roles"
      subtitle={name}
      layout="form"
      footer={
        isOwner && (
          <Button
            label="Invite a member"
            icon="account-plus-outline"
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <QueryView query={members}>
        {({ items }) => (
          <Card overline={formatCount(items.length, 'member')} className="pb-2">
            <RowGroup>
              {items.map(member => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
          </Card>
        )}
      </QueryView>
      {isOwner ? (
        <SentInvitations />
      ) : (
        <OnlineButton
          operation={leaveWorkspace}
          label="Leave workspace"
          variant="danger"
          onPress={confirmLeave}
        />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
