import * as z from 'zod';
import { defineOperation, idObjectSchema } from '../common';
import { memberSchema } from './schemas';

export const updateMember = defineOperation({
  name: 'members_update',
  summary: 'Grant or withdraw the right to approve agent actions',
  method: 'PATCH',
  path: '/members/{id}',
  access: 'owner',
  effect: 'write',
  input: idObjectSchema.extend({ canApproveAgent: z.boolean() }),
  output: memberSchema,
});

export const removeMember = defineOperation({
  name: 'members_delete',
  summary: 'Remove a member, whose work passes to the owner',
  method: 'DELETE',
  path: '/members/{id}',
  access: 'owner',
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const transferOwnership = defineOperation({
  name: 'members_transfer_ownership',
  summary: 'As the owner, make another member the owner',
  method: 'POST',
  path: '/members/{id}/transfer-ownership',
  // The handler requires the owner. A retry comes from the former owner, and must still be replayed.
  access: 'member',
  effect: 'write',
  input: idObjectSchema,
  output: memberSchema,
});

export const leaveWorkspace = defineOperation({
  name: 'workspaces_leave',
  summary: 'Leave a workspace, passing your work to its owner',
  method: 'POST',
  path: '/workspaces/{id}/leave',
  access: 'user',
  effect: 'write',
  input: idObjectSchema,
  output: idObjectSchema,
});
