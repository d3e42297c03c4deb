import { getProfile } from '@worksprig/core/accounts';
import { getAgreement } from '@worksprig/core/agreements';
import { getBookingPage } from '@worksprig/core/booking';
import { getFollowUp, listContacts } from '@worksprig/core/contacts';
import { deleteAccount, deleteWorkspace } from '@worksprig/core/privacy';
import { createShift } from '@worksprig/core/rota';
import { leaveWorkspace, removeMember } from '@worksprig/core/workspaces';
import { describe, expect, test } from 'vitest';
import { listUnfilledShifts } from '../../../server/src/modules/rota';
import {
  createSentAgreement,
  readSubjects,
} from '../agreements/support/agreements';
import { createSampleFollowUp } from '../contacts/samples';
import { buildShiftInput } from '../rota/samples';
import { startFullyConfiguredServer } from '../support/operationTable';
import { extractCode } from '../support/testAccounts';
import { generateEmail } from '../support/testClient';
import { createKeyClient } from '../workspaces/samples';
import { createUpcomingBooking } from './support/records';

const ERASED_SUBJECT = 'Your Worksprig account has been erased';

const server = await startFullyConfiguredServer();

test('an owner gets a 409 that names the workspace', async () => {
  const owner = await server.createOwner();

  const { status, body } = await owner.request('DELETE', '/me');

  expect([status, body.code]).toEqual([409, 'owns_workspace']);
  expect(body.detail).toContain('Harbour Studio');
});

test('an owner can delete the account before their workspace is purged', async () => {
  const owner = await server.createOwner();
  await owner.call(deleteWorkspace, { id: owner.workspace.id });

  await owner.call(deleteAccount);

  expect(await readSubjects(server, owner.user)).toEqual(
    expect.arrayContaining(['Harbour Studio has been erased', ERASED_SUBJECT]),
  );
});

test('sessions, refresh tokens and API keys stop before the purge', async () => {
  const member = await server.createMember(await server.createOwner());
  const keyClient = await createKeyClient(member, server);

  await member.call(deleteAccount);

  const responses = [
    await member.send(getProfile),
    await keyClient.send(listContacts),
    await server.guest.request('POST', '/auth/refresh', {
      body: { refreshToken: member.refreshToken },
    }),
  ];
  expect(responses.map(response => response.status)).toEqual([401, 401, 401]);
});

test('signing in before the purge creates a new account, which the purge spares', async () => {
  const account = await server.signIn();
  const { email, id } = account.user;
  const message = await server.readNextMail(email, () =>
    server.guest.request('POST', '/auth/email', { body: { email } }),
  );
  await account.call(deleteAccount);

  const { body } = await server.guest.request('POST', '/auth/verify', {
    body: { email, code: extractCode(message) },
  });
  await server.runJobs();

  expect(body.user.id).not.toBe(id);
  expect(
    await server.query('select id from users where email = $1', [email]),
  ).toEqual([{ id: body.user.id }]);
});

test('the ledger keeps a deleted user’s entries without the user', async () => {
  const owner = await server.createOwner({ credits: 100 });
  const member = await server.createMember(owner);
  await member.request('POST', '/coach/messages', { body: { text: 'Hello' } });

  await member.call(deleteAccount);
  await server.runJobs();

  expect(
    await server.query(
      `select user_id from ledger_entries where workspace_id = $1 and reason = 'ai_coach'`,
      [owner.workspace.id],
    ),
  ).toEqual([{ user_id: null }]);
});

test.each([
  [
    'is removed',
    (owner, member) => owner.call(removeMember, { id: member.user.id }),
  ],
  [
    'leaves',
    (owner, member) => member.call(leaveWorkspace, { id: owner.workspace.id }),
  ],
  ['deletes their account', (_owner, member) => member.call(deleteAccount)],
])(
  'the owner takes over the work of a member who %s',
  async (_cause, endAccess) => {
    const owner = await server.createOwner();
    const member = await server.createMember(owner);
    const followUp = await createSampleFollowUp(member, {
      assigneeId: member.user.id,
    });
    const shift = await owner.call(createShift, buildShiftInput(member));
    const { page } = await createUpcomingBooking(server, member);
    const agreement = await createSentAgreement(member);

    await endAccess(owner, member);
    await server.runJobs();

    const ownerId = owner.user.id;
    expect(await owner.call(getFollowUp, { id: followUp.id })).toMatchObject({
      assigneeId: ownerId,
    });
    expect(await owner.call(getBookingPage, { id: page.id })).toMatchObject({
      hostId: ownerId,
    });
    expect(await owner.call(getAgreement, { id: agreement.id })).toMatchObject({
      senderId: ownerId,
      status: 'sent',
    });
    expect(await listUnfilledShifts(owner.context)).toMatchObject([
      { id: shift.id },
    ]);
  },
);

describe('/delete-account', () => {
  function submitForm(path, fields) {
    return server.guest.request('POST', path, {
      body: new URLSearchParams(fields),
    });
  }

  async function requestCode(email) {
    return extractCode(
      await server.readNextMail(email, () =>
        submitForm('/delete-account', { email }),
      ),
    );
  }

  function submitCode(email, code, confirmation = 'delete') {
    return submitForm('/delete-account/confirm', { email, code, confirmation });
  }

  test('deletes the account with the emailed code', async () => {
    const account = await server.signIn();
    const { email } = account.user;

    const { body } = await submitCode(email, await requestCode(email));

    expect(body).toContain('Your account is deleted');
    expect(await readSubjects(server, account.user)).toContain(ERASED_SUBJECT);
  });

  test('answers alike for an unknown address, and mails it nothing', async () => {
    const [knownEmail, unknownEmail] = [
      (await server.signIn()).user.email,
      generateEmail(),
    ];

    const knownPage = await submitForm('/delete-account', {
      email: knownEmail,
    });
    const unknownPage = await submitForm('/delete-account', {
      email: unknownEmail,
    });

    expect(unknownPage.body).toBe(
      knownPage.body.replaceAll(knownEmail, unknownEmail),
    );
    expect(await server.readMail(unknownEmail)).toEqual([]);
  });

  test('refuses a sign-in code', async () => {
    const account = await server.signIn();
    const { email } = account.user;
    const message = await server.readNextMail(email, () =>
      server.guest.request('POST', '/auth/email', { body: { email } }),
    );

    expect((await submitCode(email, extractCode(message))).status).toBe(422);
    expect((await account.send(getProfile)).status).toBe(200);
  });

  test('refuses a wrong confirmation without using up the code', async () => {
    const { email } = (await server.signIn()).user;
    const code = await requestCode(email);

    expect((await submitCode(email, code, 'no')).status).toBe(422);
    expect((await submitCode(email, code)).status).toBe(200);
  });

  test('tells an owner what to do first', async () => {
    const { email } = (await server.createOwner()).user;

    const { status, body } = await submitCode(email, await requestCode(email));

    expect(status).toBe(409);
    expect(body).toContain('Transfer or delete Harbour Studio');
  });
});
