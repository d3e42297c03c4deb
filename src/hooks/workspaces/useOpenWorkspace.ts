import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { SwitchWorkspaceContext } from '../../context/SwitchWorkspaceContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { useWorkspace } from '../accounts/useSession';

/** Opens an app route in a workspace, switching to that workspace first when needed. */
export function useOpenWorkspace() {
  const currentId = useWorkspace().id;
  const linkTo = useLinkTo();
  const switchWorkspace = useRequiredContext(
    SwitchWorkspaceContext,
    'SwitchWorkspaceContext',
  );
  return useCallback(
    (workspaceId = currentId, path = '/home') =>
      workspaceId === currentId
        ? linkTo(path)
        : switchWorkspace(workspaceId, path),
    [currentId, linkTo, switchWorkspace],
  );
}
