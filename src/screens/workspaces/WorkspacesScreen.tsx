import { formatCount, joinDetails, LIMITS } from '@worksprig/core/common';
import {
  listReceivedInvitations,
  ROLE_LABELS,
} from '@worksprig/core/workspaces';
import { useState } from 'react';
import { useRecoilValue } from 'recoil';
import { Avatar, Button, ListRow, Notice, Page } from '../../components/ui';
import { NewWorkspaceSheet } from '../../components/workspaces/NewWorkspaceSheet';
import { ReceivedInvitationCard } from '../../components/workspaces/ReceivedInvitationCard';
import { useUser, useWorkspace } from '../../hooks/accounts/useSession';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { useOpenWorkspace } from '../../hooks/workspaces/useOpenWorkspace';
import type { ScreenProps } from '../../navigation/routeParams';
import { sessionState } from '../../store/session';

/** Explains why an invitation link shows no invitation. */
function InvitationLinkNotice({
  invitee,
  invitationCount,
}: {
  invitee: string;
  invitationCount: number | undefined;
}) {
  const { email } = useUser();
  const signOut = useSignOut();
  if (invitee !== email) {
    return (
      <Notice
        status="warning"
        message={`That invitation is for ${invitee}, and you’re signed in as ${email}.`}
        action={<Button label="Sign out" variant="link" onPress={signOut} />}
      />
    );
  }
  return (
    invitationCount === 0 && (
      <Notice message="That invitation has been answered, or is no longer open. Your workspaces are below." />
    )
  );
}

export function WorkspacesScreen({ route }: ScreenProps<'Workspaces'>) {
  const workspaces = useRecoilValue(sessionState)?.workspaces ?? [];
  const currentId = useWorkspace().id;
  const openWorkspace = useOpenWorkspace();
  const invitations = useOperationQuery(listReceivedInvitations, {
    limit: LIMITS.pageSize,
  });
  const [isCreating, setIsCreating] = useState(false);
  const invitee = route.params?.invitee;

  return (
    <Page title="Your workspaces" layout="form">
      {invitee ? (
        <InvitationLinkNotice
          invitee={invitee}
          invitationCount={invitations.data?.items.length}
        />
      ) : null}
      {invitations.isError && (
        <Notice
          status="warning"
          message="Your invitations couldn’t be loaded."
          action={
            <Button
              label="Retry"
              variant="link"
              onPress={invitations.refetch}
            />
          }
        />
      )}
      {invitations.data?.items.map(invitation => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {workspaces.map(({ id, name, role, creditBalance }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails(
            ROLE_LABELS[role],
            formatCount(creditBalance, 'credit'),
          )}
          leading={<Avatar name={name} />}
          status={id === currentId ? 'success' : 'neutral'}
          badge={id === currentId ? 'Current' : undefined}
          onPress={() => openWorkspace(id)}
        />
      ))}
      <Button
        label="New workspace"
        icon="plus"
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
      {isCreating && <NewWorkspaceSheet onClose={() => setIsCreating(false)} />}
    </Page>
  );
}
