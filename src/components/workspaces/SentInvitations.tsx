import { LIMITS } from '@worksprig/core/common';
import {
  listInvitations,
  resendInvitation,
  revokeInvitation,
  type Invitation,
} from '@worksprig/core/workspaces';
import dayjs from 'dayjs';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { formatDate } from '../../utils/dates';
import { ActionMenu, Card, QueryView, Row, RowGroup, showToast } from '../ui';

function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { id, email, expiresAt } = invitation;
  const call = useApiCall();
  const resend = useAction(async () => {
    await call(resendInvitation, { id });
    showToast('Invitation sent again');
  });
  const confirmRevoke = useConfirmedCall(
    revokeInvitation,
    { id },
    {
      title: 'Revoke this invitation?',
      message: `${email} will no longer be able to join.`,
      confirmLabel: 'Revoke',
      successMessage: 'Invitation revoked',
    },
  );
  const isExpired = dayjs().isAfter(expiresAt);
  return (
    <Row
      icon={isExpired ? 'email-alert-outline' : 'email-outline'}
      iconTone={isExpired ? 'warning-ink' : 'secondary'}
      title={email}
      subtitle={`${isExpired ? 'Expired' : 'Open until'} ${formatDate(expiresAt)}`}
      action={
        <ActionMenu
          label={`Manage the invitation to ${email}`}
          title={email}
          actions={[
            { label: 'Send again', icon: 'send-outline', onPress: resend.run },
            {
              label: 'Revoke invitation',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: confirmRevoke,
            },
          ]}
        />
      }
    />
  );
}

export function SentInvitations() {
  const invitations = useOperationQuery(listInvitations, {
    limit: LIMITS.pageSize,
  });
  return (
    <QueryView query={invitations}>
      {({ items }) =>
        items.length > 0 && (
          <Card overline="Invited" className="pb-2">
            <RowGroup>
              {items.map(invitation => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </RowGroup>
          </Card>
        )
      }
    </QueryView>
  );
}
