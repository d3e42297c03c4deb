import { joinDetails } from '@worksprig/core/common';
import {
  acceptInvitation,
  declineInvitation,
  type ReceivedInvitation,
} from '@worksprig/core/workspaces';
import { View } from 'react-native';
import { useApiCall } from '../../hooks/useApiCall';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useEnterWorkspace } from '../../hooks/workspaces/useEnterWorkspace';
import { Button, Card, Text, type ConfirmOptions } from '../ui';

export function buildDeclineConfirmation(
  workspaceName: string,
): ConfirmOptions {
  return {
    title: 'Decline this invitation?',
    message: `You would need a new invitation to join ${workspaceName}.`,
    confirmLabel: 'Decline',
    isDestructive: true,
  };
}

export function ReceivedInvitationCard({
  invitation,
}: {
  invitation: ReceivedInvitation;
}) {
  const { id, workspaceName, ownerName, ownerEmail } = invitation;
  const call = useApiCall();
  const isOnline = useIsOnline();
  const enterWorkspace = useEnterWorkspace();
  const join = useAction(async () => {
    const workspace = await call(acceptInvitation, { id });
    enterWorkspace(workspace);
  });
  const confirmDecline = useConfirmedCall(
    declineInvitation,
    { id },
    {
      ...buildDeclineConfirmation(workspaceName),
      successMessage: 'Invitation declined',
    },
  );
  return (
    <Card overline="Invitation" accent="warning">
      <View>
        <Text variant="heading">{workspaceName}</Text>
        <Text
          variant="small"
          tone="muted"
        >{`From ${joinDetails(ownerName, ownerEmail)}`}</Text>
      </View>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          label="Decline"
          variant="secondary"
          className="grow"
          isDisabled={!isOnline}
          onPress={confirmDecline}
        />
        <Button
          label="Join workspace"
          className="grow"
          isDisabled={!isOnline}
          isLoading={join.isPending}
          onPress={join.run}
        />
      </View>
    </Card>
  );
}
