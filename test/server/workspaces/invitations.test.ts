import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  listInvitations,
  listReceivedInvitations,
  listWorkspaces,
  resendInvitation,
  revokeInvitation,
} from '@worksprig/core/workspaces';
import { expect, test } from 'vitest';
import { createSignUpInvitation } from '../../../server/src/modules/accounts';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { extractLink, selectWorkspace } from '../support/testAccounts';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ environment: { SIGN_UP: 'invite' } });
const INVITATION_REQUIRED = { problem: { code: 'invitation_required' } };

async function inviteNewAddress() {
  const ownerEmail = generateEmail();
  await createSignUpInvitation(server.context, ownerEmail);
  const owner = await server.createOwner({ email: ownerEmail });
  const { id, email } = await owner.call(createInvitation, {
    email: generateEmail('ada+work'),
  });
  return { owner, id, email };
}

test('the mailed link carries the invited address', async () => {
  const { email } = await inviteNewAddress();

  const [message] = await server.readMail(email);

  expect(
    new URL(extractLink(message, '/app/workspaces')).searchParams.get(
      'invitee',
    ),
  ).toBe(email);
});

test('the invited person sees the workspace and its owner', async () => {
  const { email } = await inviteNewAddress();
  const invitee = await server.signIn({ email });

  expect((await invitee.call(listReceivedInvitations)).items).toMatchObject([
    { workspaceName: 'Harbour Studio', ownerName: 'Olivia Owner' },
  ]);
});

test('signing in does not accept an invitation', async () => {
  const { email } = await inviteNewAddress();

  const invitee = await server.signIn({ email });

  expect((await invitee.call(listWorkspaces)).items).toEqual([]);
});

test('accepting makes a member who has no other workspace', async () => {
  const { owner, id, email } = await inviteNewAddress();
  const invitee = await server.signIn({ email });

  await invitee.call(acceptInvitation, { id });

  expect((await invitee.call(listWorkspaces)).items).toMatchObject([
    { id: owner.workspace.id, role: 'member', canApproveAgent: false },
  ]);
});

test('accepting notifies the owner', async () => {
  const { owner, id, email } = await inviteNewAddress();
  const invitee = await server.signIn({ email, name: 'Ada' });

  const message = await server.readNextMail(owner.user.email, () =>
    invitee.call(acceptInvitation, { id }),
  );

  expect(message.subject).toBe('Ada joined Harbour Studio');
});

test('declining removes the invitation', async () => {
  const { owner, id, email } = await inviteNewAddress();
  const invitee = await server.signIn({ email });

  await invitee.call(declineInvitation, { id });

  expect((await owner.call(listInvitations)).items).toEqual([]);
});

test('a revoked invitation cannot be accepted', async () => {
  const { owner, id, email } = await inviteNewAddress();
  const invitee = await server.signIn({ email });

  await owner.call(revokeInvitation, { id });

  expect((await invitee.send(acceptInvitation, { id })).status).toBe(404);
});

test('a revoked invitation admits no sign-up', async () => {
  const { owner, id, email } = await inviteNewAddress();

  await owner.call(revokeInvitation, { id });

  await expect(server.signIn({ email })).rejects.toMatchObject(
    INVITATION_REQUIRED,
  );
});

test('an invitation expires after 14 days', async () => {
  const { email } = await inviteNewAddress();

  await server.advanceTime(14 * DAY_MS);

  await expect(server.signIn({ email })).rejects.toMatchObject(
    INVITATION_REQUIRED,
  );
});

test('resending renews an expired invitation', async () => {
  const { owner, id, email } = await inviteNewAddress();
  await server.advanceTime(15 * DAY_MS);
  const returningOwner = selectWorkspace(
    server,
    await server.signIn({ email: owner.user.email }),
    owner.workspace,
  );

  await returningOwner.call(resendInvitation, { id });

  const invitee = await server.signIn({ email });
  expect((await invitee.send(acceptInvitation, { id })).status).toBe(200);
});

test('inviting an address twice keeps one invitation', async () => {
  const { owner, email } = await inviteNewAddress();

  await owner.call(createInvitation, { email: email.toUpperCase() });

  expect((await owner.call(listInvitations)).items).toHaveLength(1);
});

test('a member cannot be invited', async () => {
  const { owner } = await inviteNewAddress();

  expect(
    (await owner.send(createInvitation, { email: owner.user.email })).body.code,
  ).toBe('already_member');
});

test('resending stops at the daily cap for the recipient', async () => {
  const { owner, id } = await inviteNewAddress();
  for (let sentCount = 1; sentCount < 30; sentCount++) {
    await owner.call(resendInvitation, { id });
  }

  expect((await owner.send(resendInvitation, { id })).status).toBe(429);
});
