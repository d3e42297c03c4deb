import * as operations from '@worksprig/core/workspaces';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import {
  createApiKey,
  getApiKey,
  listApiKeys,
  renameApiKey,
  revokeApiKey,
} from './apiKeys';
import {
  createInvitation,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './invitations';
import { listMembers } from './members';
import {
  consumeInvitation,
  listReceivedInvitations,
} from './receivedInvitations';
import { updateMember } from './roles';
import { listTimeZones } from './timeZones';
import { getWorkspace, listWorkspaces, updateWorkspace } from './workspaces';

export const workspacesModule: ServerModule = {
  handlers: [
    defineHandler(operations.listWorkspaces, listWorkspaces),
    defineHandler(operations.getWorkspace, getWorkspace),
    defineHandler(operations.updateWorkspace, updateWorkspace),
    defineHandler(operations.listMembers, listMembers),
    defineHandler(operations.listTimeZones, listTimeZones),
    defineHandler(operations.updateMember, updateMember),
    defineHandler(operations.listInvitations, listInvitations),
    defineHandler(operations.createInvitation, createInvitation),
    defineHandler(operations.resendInvitation, resendInvitation),
    defineHandler(operations.revokeInvitation, revokeInvitation),
    defineHandler(operations.listReceivedInvitations, listReceivedInvitations),
    defineHandler(operations.declineInvitation, consumeInvitation),
    defineHandler(operations.listApiKeys, listApiKeys),
    defineHandler(operations.createApiKey, createApiKey),
    defineHandler(operations.getApiKey, getApiKey),
    defineHandler(operations.renameApiKey, renameApiKey),
    defineHandler(operations.revokeApiKey, revokeApiKey),
  ],
};
