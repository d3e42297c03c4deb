export {
  buildRecordValues,
  createMemberContext,
  createWorkspaceContext,
} from './contexts';
export { addMember, getMember, listMembers } from './members';
export { workspacesModule } from './module';
export { memberships, workspaces } from './tables';
export {
  consumeFreeMailQuota,
  enqueueWorkspaceEmail,
  getSenderIdentity,
} from './workspaceMail';
export { createWorkspace, getWorkspace, listWorkspaces } from './workspaces';
