import { WORKSPACE_PARAMETER } from '@worksprig/core/workspaces';
import { useCallback, useEffect, useState } from 'react';
import { useRecoilState } from 'recoil';
import type { SwitchWorkspace } from '../context/SwitchWorkspaceContext';
import { sessionState } from '../store/session';
import { readQueryParameter } from '../utils/readQueryParameter';
import { usePendingUrl } from './usePendingUrl';

/** Decides which workspace opens next, and on which screen. `workspaceId` is the open one. */
export function useWorkspaceEntry(workspaceId: string | undefined) {
  const [session, setSession] = useRecoilState(sessionState);
  const { pendingUrl, clearPendingUrl } = usePendingUrl(workspaceId);
  const [pendingPath, setPendingPath] = useState<string>();

  const selectWorkspace = useCallback(
    (selectedWorkspaceId: string) =>
      setSession(current => current && { ...current, selectedWorkspaceId }),
    [setSession],
  );

  const linkedId = readQueryParameter(pendingUrl, WORKSPACE_PARAMETER);
  const needsSwitch =
    session !== undefined &&
    linkedId !== undefined &&
    linkedId !== session.selectedWorkspaceId;
  useEffect(() => {
    if (needsSwitch) {
      selectWorkspace(linkedId);
    }
  }, [needsSwitch, linkedId, selectWorkspace]);

  const switchWorkspace = useCallback<SwitchWorkspace>(
    (nextId, path) => {
      clearPendingUrl();
      setPendingPath(path);
      selectWorkspace(nextId);
    },
    [clearPendingUrl, selectWorkspace],
  );

  function finishEntry() {
    clearPendingUrl();
    setPendingPath(undefined);
  }

  return {
    isResolved: pendingUrl !== undefined && !needsSwitch,
    pendingUrl: pendingUrl ?? null,
    pendingPath,
    switchWorkspace,
    finishEntry,
  };
}

export type WorkspaceEntry = ReturnType<typeof useWorkspaceEntry>;
