import type { Workspace } from '@worksprig/core/workspaces';
import { useSetRecoilState } from 'recoil';
import { SwitchWorkspaceContext } from '../../context/SwitchWorkspaceContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { sessionState } from '../../store/session';

/** Adds a workspace that was just created or joined to the session, and opens its Home. */
export function useEnterWorkspace(): (workspace: Workspace) => void {
  const setSession = useSetRecoilState(sessionState);
  const switchWorkspace = useRequiredContext(
    SwitchWorkspaceContext,
    'SwitchWorkspaceContext',
  );
  return workspace => {
    switchWorkspace(workspace.id, '/home');
    setSession(session => {
      const otherWorkspaces =
        session?.workspaces?.filter(({ id }) => id !== workspace.id) ?? [];
      return (
        session && { ...session, workspaces: [...otherWorkspaces, workspace] }
      );
    });
  };
}
