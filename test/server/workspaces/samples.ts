import { createApiKey, createInvitation } from '@worksprig/core/workspaces';
import { createTestClient, generateEmail } from '../support/testClient';

/** Creates an API key as `account`, and returns a client that authenticates with it. */
export async function createKeyClient(account, server) {
  const apiKey = await account.call(createApiKey, { label: 'Script' });
  return {
    ...createTestClient(server.url, {
      Authorization: `Bearer ${apiKey.secret}`,
    }),
    apiKey,
  };
}

async function createKeyInput(owner, server) {
  return { id: (await createKeyClient(owner, server)).apiKey.id };
}

async function createMemberInput(owner, server) {
  return { id: (await server.createMember(owner)).user.id };
}

async function createInvitationInput(owner, email = generateEmail()) {
  return { id: (await owner.call(createInvitation, { email })).id };
}

async function createReceivedInvitationInput(owner, server) {
  return createInvitationInput(await server.createOwner(), owner.user.email);
}

export const operationSamples = {
  workspaces_create: () => ({
    name: 'Second Studio',
    timeZone: 'Europe/Paris',
  }),
  workspaces_get: owner => ({ id: owner.workspace.id }),
  workspaces_update: owner => ({
    id: owner.workspace.id,
    name: 'Renamed',
    timeZone: 'Asia/Tokyo',
    postalAddress: '2 New Street',
    replyTo: 'hello@example.com',
  }),
  async workspaces_leave(owner, server) {
    const otherOwner = await server.createOwner();
    await server.createMember(otherOwner, { email: owner.user.email });
    return { id: otherOwner.workspace.id };
  },
  members_update: async (owner, server) => ({
    ...(await createMemberInput(owner, server)),
    canApproveAgent: true,
  }),
  members_delete: createMemberInput,
  members_transfer_ownership: createMemberInput,
  invitations_create: () => ({ email: generateEmail() }),
  invitations_resend: owner => createInvitationInput(owner),
  invitations_delete: owner => createInvitationInput(owner),
  invitations_accept: createReceivedInvitationInput,
  invitations_decline: createReceivedInvitationInput,
  api_keys_create: () => ({ label: 'Script' }),
  api_keys_get: createKeyInput,
  api_keys_update: async (owner, server) => ({
    ...(await createKeyInput(owner, server)),
    label: 'Shop',
  }),
  api_keys_delete: createKeyInput,
};

export const emailSamples = {
  buildInvitationEmail: {
    ownerName: 'Olivia Owner',
    workspaceName: 'Harbour Studio',
    url: 'https://work.example.com/app/workspaces',
  },
  buildMemberRemovedEmail: { workspaceName: 'Harbour Studio' },
};
