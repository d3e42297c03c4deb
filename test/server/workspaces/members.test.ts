import { timeZoneSchema } from '@worksprig/core/common';
import { createFollowUp, getFollowUp } from '@worksprig/core/contacts';
import { getCredits } from '@worksprig/core/credits';
import {
  getWorkspace,
  leaveWorkspace,
  listMembers,
  listTimeZones,
  listWorkspaces,
  removeMember,
  transferOwnership,
  updateMember,
} from '@worksprig/core/workspaces';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MODULES } from '../../../server/src/registry';
import { createSampleContact } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import { createKeyClient } from './samples';

const server = await startTestServer();

async function createTeam() {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);
  return { owner, member, workspaceId: owner.workspace.id };
}

test('the owner grants the right to approve agent actions', async () => {
  const { owner, member, workspaceId } = await createTeam();

  await owner.call(updateMember, { id: member.user.id, canApproveAgent: true });

  expect(
    (await member.call(getWorkspace, { id: workspaceId })).canApproveAgent,
  ).toBe(true);
});

describe('the owner', () => {
  test('cannot lose the right to approve', async () => {
    const owner = await server.createOwner();

    expect(
      (
        await owner.send(updateMember, {
          id: owner.user.id,
          canApproveAgent: false,
        })
      ).status,
    ).toBe(409);
  });

  test('cannot be removed', async () => {
    const owner = await server.createOwner();

    expect((await owner.send(removeMember, { id: owner.user.id })).status).toBe(
      409,
    );
  });

  test('cannot leave', async () => {
    const owner = await server.createOwner();

    expect(
      (await owner.send(leaveWorkspace, { id: owner.workspace.id })).status,
    ).toBe(409);
  });
});

describe.each([
  [
    'removing a member',
    ({ owner, member }) => owner.call(removeMember, { id: member.user.id }),
  ],
  [
    'leaving',
    ({ member, workspaceId }) =>
      member.call(leaveWorkspace, { id: workspaceId }),
  ],
])('%s', (_description, endMembership) => {
  test('ends the membership', async () => {
    const team = await createTeam();

    await endMembership(team);

    expect((await team.member.call(listWorkspaces)).items).toEqual([]);
  });

  test('passes a follow-up to the owner', async () => {
    const team = await createTeam();
    const contact = await createSampleContact(team.owner);
    const { id } = await team.member.call(createFollowUp, {
      contactId: contact.id,
      assigneeId: team.member.user.id,
      dueAt: '2099-06-01T09:00:00Z',
      note: 'Call',
    });

    await endMembership(team);

    expect((await team.owner.call(getFollowUp, { id })).assigneeId).toBe(
      team.owner.user.id,
    );
  });

  test('calls reassignMemberRecords of every module', async () => {
    const team = await createTeam();
    const spies = MODULES.filter(
      serverModule => serverModule.reassignMemberRecords,
    ).map(serverModule => vi.spyOn(serverModule, 'reassignMemberRecords'));
    onTestFinished(() => vi.restoreAllMocks());

    await endMembership(team);

    expect(new Set(spies.map(spy => spy.mock.lastCall?.[1]))).toEqual(
      new Set([team.member.user.id]),
    );
  });

  test('ends the member’s keys, even if they join again', async () => {
    const team = await createTeam();
    const key = await createKeyClient(team.member, server);
    await endMembership(team);

    await server.createMember(team.owner, { email: team.member.user.email });

    expect((await key.send(getCredits)).status).toBe(401);
  });
});

test('a removed member keeps their key for another workspace', async () => {
  const [owner, otherOwner] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  const key = await createKeyClient(otherOwner, server);
  await server.createMember(owner, { email: otherOwner.user.email });

  await owner.call(removeMember, { id: otherOwner.user.id });

  expect((await key.send(getCredits)).status).toBe(200);
});

test('a transfer of ownership swaps the roles', async () => {
  const { owner, member } = await createTeam();

  await owner.call(transferOwnership, { id: member.user.id });

  expect((await owner.call(listMembers)).items).toMatchObject([
    { id: owner.user.id, role: 'member', canApproveAgent: false },
    { id: member.user.id, role: 'owner', canApproveAgent: true },
  ]);
});

test('concurrent transfers, removals and departures leave exactly one owner', async () => {
  const requestArbitrary = fc.record({
    operation: fc.constantFrom(transferOwnership, removeMember, leaveWorkspace),
    memberIndex: fc.nat(1),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(requestArbitrary, { minLength: 3, maxLength: 6 }),
      async requests => {
        const { owner, member, workspaceId } = await createTeam();
        const members = [member, await server.createMember(owner)];

        await Promise.all(
          requests.map(({ operation, memberIndex }) =>
            operation === leaveWorkspace
              ? members[memberIndex].send(operation, { id: workspaceId })
              : owner.send(operation, { id: members[memberIndex].user.id }),
          ),
        );

        const { ownerId } = await owner.call(getWorkspace, { id: workspaceId });
        const { items } = await owner.call(listMembers);
        expect(items.filter(({ role }) => role === 'owner')).toMatchObject([
          { id: ownerId },
        ]);
      },
    ),
    { seed: 1, numRuns: 8 },
  );
});

test('the time zone list uses current names', async () => {
  const { items } = await (await server.signIn()).call(listTimeZones);

  expect(items).toContainEqual({
    id: 'Asia/Kolkata',
    name: 'India Standard Time',
  });
});

test('every listed time zone is accepted as input', async () => {
  const { items } = await (await server.signIn()).call(listTimeZones);

  expect(
    items.filter(({ id }) => !timeZoneSchema.safeParse(id).success),
  ).toEqual([]);
});
