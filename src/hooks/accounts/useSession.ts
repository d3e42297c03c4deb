import type { User } from '@worksprig/core/accounts';
import type { Workspace } from '@worksprig/core/workspaces';
import { useRecoilValue } from 'recoil';
import { sessionState, workspaceState } from '../../store/session';

export function useUser(): User {
  const session = useRecoilValue(sessionState);
  if (!session) {
    throw new Error('useUser was called while sessionState is undefined');
  }
  return session.user;
}

/** The current workspace, with the user's own `role` and `canApproveAgent`. */
export function useWorkspace(): Workspace {
  const workspace = useRecoilValue(workspaceState);
  if (!workspace) {
    throw new Error(
      'useWorkspace was called while workspaceState is undefined',
    );
  }
  return workspace;
}
