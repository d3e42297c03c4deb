import { randomUUID } from 'node:crypto';
import { listPathParameters } from '@worksprig/core/common';
import { removeMember } from '@worksprig/core/workspaces';
import { beforeAll, describe, expect, test } from 'vitest';
import { BINDINGS } from '../../../server/src/registry';
import { startFullyConfiguredServer } from '../support/operationTable';
import { createKeyClient } from './samples';

const server = await startFullyConfiguredServer();
const operations = BINDINGS.handlers.map(handler => handler.operation);

// Access is checked before input, so a request needs no valid input to show whether it was admitted.
const OUTCOMES_BY_REFUSAL = {
  '401 Sign in to continue.': 'unauthenticated',
  '401 This API key is wrong or has been revoked.': 'unauthenticated',
  '403 This can only be done by a person signed in to the app.':
    'refused for keys',
  '403 Only the owner of the workspace can do this.': 'refused for non-owners',
  '404 This workspace doesn’t exist, or has been deleted.':
    'refused for non-members',
};
// Declared for members so that a retry is replayed, and restricted by its handler.
const HANDLER_CHECKED_OWNER_OPERATIONS = ['members_transfer_ownership'];

async function createCallers() {
  const owner = await server.createOwner({ credits: 1000 });
  const member = await server.createMember(owner);
  const removedMember = await server.createMember(owner);
  const removedMemberKey = await createKeyClient(removedMember, server);
  await owner.call(removeMember, { id: removedMember.user.id });
  return {
    guest: server.guest,
    owner,
    ownerKey: await createKeyClient(owner, server),
    member,
    memberKey: await createKeyClient(member, server),
    removedMember,
    removedMemberKey,
  };
}

function getExpectedOutcomes({ name, access, callers }) {
  const isOwnerOnly =
    access === 'owner' || HANDLER_CHECKED_OWNER_OPERATIONS.includes(name);
  const memberOutcome = isOwnerOnly ? 'refused for non-owners' : 'admitted';
  const acceptsKeys = callers.includes('key');
  const outcomes = {
    guest: 'unauthenticated',
    removedMemberKey: 'unauthenticated',
    memberKey: acceptsKeys ? memberOutcome : 'refused for keys',
    ownerKey: acceptsKeys ? 'admitted' : 'refused for keys',
    removedMember: access === 'user' ? 'admitted' : 'refused for non-members',
    member: memberOutcome,
    owner: 'admitted',
  };
  return Object.entries(outcomes).map(([callerName, outcome]) => [
    callerName,
    access === 'public' ? 'admitted' : outcome,
  ]);
}

async function getOutcome(client, operation, workspaceId) {
  const isWorkspacePath = operation.path.startsWith('/workspaces/{id}');
  const input = Object.fromEntries(
    listPathParameters(operation).map(name => [
      name,
      isWorkspacePath ? workspaceId : randomUUID(),
    ]),
  );
  const { status, body } = await client.send(operation, input);
  if (status >= 500) {
    return `failed with ${status}`;
  }
  const outcome = OUTCOMES_BY_REFUSAL[`${status} ${body.detail}`] ?? 'admitted';
  // A user's operation on a workspace is admitted, and its handler then finds no membership.
  return operation.access === 'user' && outcome === 'refused for non-members'
    ? 'admitted'
    : outcome;
}

const sharedCallers = await createCallers();

describe.each(operations)('$name', operation => {
  const canEndAccess =
    operation.effect !== 'read' &&
    /^\/(me|workspaces\/\{id\})(\/|$)/.test(operation.path);
  let callers;
  beforeAll(async () => {
    callers = canEndAccess ? await createCallers() : sharedCallers;
  });

  test.each(getExpectedOutcomes(operation))(
    '%s is %s',
    async (callerName, expectedOutcome) => {
      expect(
        await getOutcome(
          callers[callerName],
          operation,
          callers.owner.workspace.id,
        ),
      ).toBe(expectedOutcome);
    },
  );
});

function listNamesOpenBeyondApp(predicate) {
  return operations
    .filter(
      operation =>
        predicate(operation) &&
        operation.callers.some(caller => caller !== 'app'),
    )
    .map(operation => operation.name);
}

test('no key or agent reaches a user’s private operations', () => {
  expect(listNamesOpenBeyondApp(({ access }) => access === 'user')).toEqual([]);
});

test('no key or agent changes members, keys, credits or approvals', () => {
  const pathPattern =
    /^\/(members|invitations|api-keys|credits|workspaces|agent\/steps)\b/;

  expect(
    listNamesOpenBeyondApp(
      ({ path, effect }) => effect !== 'read' && pathPattern.test(path),
    ),
  ).toEqual([]);
});
