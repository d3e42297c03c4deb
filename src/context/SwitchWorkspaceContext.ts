import { createContext } from 'react';

/** Closes the current workspace, and opens another at the app route `path`. */
export type SwitchWorkspace = (workspaceId: string, path: string) => void;

export const SwitchWorkspaceContext = createContext<
  SwitchWorkspace | undefined
>(undefined);
