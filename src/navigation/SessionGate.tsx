import { lazy, Suspense } from 'react';
import { useRecoilValue } from 'recoil';
import { useStoredSession } from '../hooks/accounts/useStoredSession';
import { workspaceState } from '../store/session';
import { LaunchView } from './LaunchView';
import { useWorkspaceEntry } from './useWorkspaceEntry';

// Both are lazy, so that a first visit on the web loads sign-in without the navigator.
const SignInScreen = lazy(async () => ({
  default: (await import('../screens/accounts/SignInScreen')).SignInScreen,
}));
const SignedInApp = lazy(async () => ({
  default: (await import('./SignedInApp')).SignedInApp,
}));

/** Shows sign-in, then workspace creation, then the app. A link that was opened first survives both. */
export function SessionGate() {
  const { session, isRestored } = useStoredSession();
  const workspaceId = useRecoilValue(workspaceState)?.id;
  const entry = useWorkspaceEntry(workspaceId);

  if (!isRestored || !entry.isResolved) {
    return <LaunchView />;
  }
  return (
    <Suspense fallback={<LaunchView />}>
      {session ? (
        <SignedInApp
          session={session}
          workspaceId={workspaceId}
          entry={entry}
        />
      ) : (
        <SignInScreen linkUrl={entry.pendingUrl} />
      )}
    </Suspense>
  );
}
