export { authenticateApiKey, isApiKeySecret } from './apiKeys';
export {
  buildRecordValues,
  createMemberContext,
  createWorkspaceContext,
} from './contexts';
export { buildMemberRemovedEmail } from './emails';
export {
  addMember,
  deleteMembership,
  getMember,
  isMember,
  listMembers,
} from './members';
export { workspacesModule } from './module';
export { consumeInvitation, hasOpenInvitation } from './receivedInvitations';
export { lockMembers, lockMembersAsOwner, transferOwnership } from './roles';
export { apiKeys, invitations, memberships, workspaces } from './tables';
export {
  consumeFreeMailQuota,
  enqueueWorkspaceEmail,
  getSenderIdentity,
} from './workspaceMail';
export { createWorkspace, getWorkspace, listWorkspaces } from './workspaces';
