import type { WorkspaceContext } from '../../platform/context';
import { acquireLock } from '../../platform/database/queries';

/** Serializes the changes that read a workspace's shifts before writing them. */
export function lockRota({ db, workspace }: WorkspaceContext): Promise<void> {
  return acquireLock(db, `rota:${workspace.id}`);
}
