import { deleteAccount, deleteWorkspace } from '@worksprig/core/privacy';
import type { Workspace } from '@worksprig/core/workspaces';
import { useRecoilValue, useSetRecoilState } from 'recoil';
import { showToast } from '../../components/ui/ToastHost';
import { useDataScope } from '../../context/DataScopeProvider';
import { useServices } from '../../context/ServicesContext';
import { SwitchWorkspaceContext } from '../../context/SwitchWorkspaceContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { clearEdits } from '../../repositories/editRepository';
import { clearResponseCaches } from '../../repositories/responseCache';
import { sessionState } from '../../store/session';
import { signOutDevice } from '../../usecases/signOutDevice';
import { useUser, useWorkspace } from '../accounts/useSession';

// These hooks bypass `useApiCall`, which would refetch queries that can no longer succeed.

export function useDeleteAccount(): () => Promise<void> {
  const services = useServices();
  const { call } = useDataScope();
  const user = useUser();
  const setSession = useSetRecoilState(sessionState);
  return async () => {
    await call(deleteAccount, {});
    setSession(undefined);
    await signOutDevice(services, user.id);
    showToast('Your account is deleted');
  };
}

export function useDeleteWorkspace(): () => Promise<void> {
  const { call } = useDataScope();
  const { api } = useServices();
  const user = useUser();
  const { id, name } = useWorkspace();
  const switchWorkspace = useRequiredContext(
    SwitchWorkspaceContext,
    'SwitchWorkspaceContext',
  );
  const setSession = useSetRecoilState(sessionState);
  return async () => {
    await call(deleteWorkspace, { id });
    // The selection falls back to another workspace, which must not open on its own delete screen.
    switchWorkspace(id, '/home');
    setSession(
      session =>
        session && {
          ...session,
          workspaces: session.workspaces?.filter(
            workspace => workspace.id !== id,
          ),
        },
    );
    showToast(`${name} is deleted`);
    await clearEdits(api.serverUrl, user.id, id);
    await clearResponseCaches(api.serverUrl, user.id, id);
  };
}

export function useOwnedWorkspaces(): Workspace[] {
  return (
    useRecoilValue(sessionState)?.workspaces?.filter(
      ({ role }) => role === 'owner',
    ) ?? []
  );
}
