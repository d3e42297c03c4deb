import { listReceivedInvitations } from '@worksprig/core/workspaces';
import { View } from 'react-native';
import { CreateWorkspaceStep } from '../../components/accounts/CreateWorkspaceStep';
import { JoinStep } from '../../components/accounts/JoinStep';
import { ErrorState, Spinner } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';

/** For a user with no workspace: join one by invitation, or else create one. */
export function WelcomeScreen() {
  const { data, error, refetch } = useOperationQuery(
    listReceivedInvitations,
    { limit: 1 },
    { isCached: false },
  );
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <View className="flex-1 items-center justify-center">
        <Spinner />
      </View>
    );
  }
  const [invitation] = data.items;
  return invitation ? (
    <JoinStep key={invitation.id} invitation={invitation} />
  ) : (
    <CreateWorkspaceStep />
  );
}
