import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorState } from '../components/ui';
import { DataScopeProvider } from '../context/DataScopeProvider';
import { SwitchWorkspaceContext } from '../context/SwitchWorkspaceContext';
import { useAccountRefresh } from '../hooks/accounts/useAccountRefresh';
import type { Session } from '../store/session';
import { LaunchView } from './LaunchView';
import type { WorkspaceEntry } from './useWorkspaceEntry';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const WelcomeScreen = lazy(async () => ({
  default: (await import('../screens/accounts/WelcomeScreen')).WelcomeScreen,
}));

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
  // Suspending to the outer boundary would discard a new data scope without stopping it.
  return session.workspaces.length === 0 ? (
    <Suspense fallback={<LaunchView />}>
      <WelcomeScreen />
    </Suspense>
  ) : (
    children
  );
}

interface SignedInAppProps {
  session: Session;
  workspaceId: string | undefined;
  entry: WorkspaceEntry;
}

export function SignedInApp({ session, workspaceId, entry }: SignedInAppProps) {
  const userId = session.user.id;
  return (
    <DataScopeProvider
      key={`${userId} ${workspaceId}`}
      userId={userId}
      workspaceId={workspaceId}
    >
      <SwitchWorkspaceContext value={entry.switchWorkspace}>
        <WorkspaceGate session={session}>
          <WorkspaceNavigator
            initialUrl={entry.pendingUrl}
            initialPath={entry.pendingPath}
            onReady={entry.finishEntry}
          />
        </WorkspaceGate>
      </SwitchWorkspaceContext>
    </DataScopeProvider>
  );
}
