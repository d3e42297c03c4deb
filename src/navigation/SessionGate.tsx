import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { ErrorState, Spinner } from '../components/ui';
import { DataScopeProvider } from '../context/DataScopeProvider';
import { SwitchWorkspaceContext } from '../context/SwitchWorkspaceContext';
import { useAccountRefresh } from '../hooks/accounts/useAccountRefresh';
import { useStoredSession } from '../hooks/accounts/useStoredSession';
import { workspaceState, type Session } from '../store/session';
import { useWorkspaceEntry } from './useWorkspaceEntry';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const SignInScreen = lazy(async () => ({
  default: (await import('../screens/accounts/SignInScreen')).SignInScreen,
}));
const WelcomeScreen = lazy(async () => ({
  default: (await import('../screens/accounts/WelcomeScreen')).WelcomeScreen,
}));

function LaunchView() {
  return (
    <View className="flex-1 items-center justify-center">
      <Spinner />
    </View>
  );
}

function WorkspaceGate({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}) {
  const { error, refetch } = useAccountRefresh();
  if (!session.workspaces) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LaunchView />
    );
  }
  return session.workspaces.length === 0 ? <WelcomeScreen /> : children;
}

/** Shows sign-in, then workspace creation, then the app. A link that was opened first survives both. */
export function SessionGate() {
  const { session, isRestored } = useStoredSession();
  const workspaceId = useRecoilValue(workspaceState)?.id;
  const { isResolved, pendingUrl, pendingPath, switchWorkspace, finishEntry } =
    useWorkspaceEntry(workspaceId);

  if (!isRestored || !isResolved) {
    return <LaunchView />;
  }
  return (
    <Suspense fallback={<LaunchView />}>
      {session ? (
        <DataScopeProvider
          key={`${session.user.id} ${workspaceId}`}
          userId={session.user.id}
          workspaceId={workspaceId}
        >
          <SwitchWorkspaceContext value={switchWorkspace}>
            <WorkspaceGate session={session}>
              <WorkspaceNavigator
                initialUrl={pendingUrl}
                initialPath={pendingPath}
                onReady={finishEntry}
              />
            </WorkspaceGate>
          </SwitchWorkspaceContext>
        </DataScopeProvider>
      ) : (
        <SignInScreen linkUrl={pendingUrl} />
      )}
    </Suspense>
  );
}
