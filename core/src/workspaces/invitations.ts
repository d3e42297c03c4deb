import * as z from 'zod';
import {
  defineOperation,
  definePage,
  emailSchema,
  idObjectSchema,
  pageInputSchema,
} from '../common';
import { workspaceSchema } from './schemas';

export const INVITATION_LIFETIME_DAYS = 14;
/** The query parameter of an invitation link that holds the invited address. */
export const INVITEE_PARAMETER = 'invitee';

const invitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
});

const receivedInvitationSchema = invitationSchema.extend({
  workspaceName: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const listInvitations = defineOperation({
  name: 'invitations_list',
  summary: 'List the workspace’s unanswered invitations',
  method: 'GET',
  path: '/invitations',
  access: 'owner',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(invitationSchema),
});

export const createInvitation = defineOperation({
  name: 'invitations_create',
  summary: 'Invite someone to the workspace by email',
  method: 'POST',
  path: '/invitations',
  access: 'owner',
  effect: 'send',
  input: z.object({ email: emailSchema }),
  output: invitationSchema,
});

export const resendInvitation = defineOperation({
  name: 'invitations_resend',
  summary: 'Mail an invitation again, and renew it',
  method: 'POST',
  path: '/invitations/{id}/resend',
  access: 'owner',
  effect: 'send',
  input: idObjectSchema,
  output: invitationSchema,
});

export const revokeInvitation = defineOperation({
  name: 'invitations_delete',
  summary: 'Revoke an invitation',
  method: 'DELETE',
  path: '/invitations/{id}',
  access: 'owner',
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const listReceivedInvitations = defineOperation({
  name: 'invitations_list_received',
  summary: 'List the open invitations to the signed-in user',
  method: 'GET',
  path: '/invitations/received',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(receivedInvitationSchema),
});

export const acceptInvitation = defineOperation({
  name: 'invitations_accept',
  summary: 'Accept an invitation, and join its workspace',
  method: 'POST',
  path: '/invitations/{id}/accept',
  access: 'user',
  effect: 'write',
  input: idObjectSchema,
  output: workspaceSchema,
});

export const declineInvitation = defineOperation({
  name: 'invitations_decline',
  summary: 'Decline an invitation',
  method: 'POST',
  path: '/invitations/{id}/decline',
  access: 'user',
  effect: 'write',
  input: idObjectSchema,
  output: idObjectSchema,
});
