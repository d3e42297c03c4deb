import { cancelAgentRun, getAgentRun } from '@worksprig/core/agent';
import { listNotifications } from '@worksprig/core/notifications';
import { updateMember } from '@worksprig/core/workspaces';
import { expect, test } from 'vitest';
import { createKeyClient } from '../workspaces/samples';
import {
  buildTagReply,
  buildToolReply,
  createContactIds,
  startAgentServer,
} from './support';

const { server, createOwner, startRun } = await startAgentServer();

/** A member's run that has used `readTool` and now waits for approval. */
async function createWaitingRun(readTool) {
  const owner = await createOwner();
  const approver = await server.createMember(owner);
  await owner.call(updateMember, {
    id: approver.user.id,
    canApproveAgent: true,
  });
  const requester = await server.createMember(owner);
  const { id } = await startRun(
    requester,
    buildToolReply(readTool),
    buildTagReply(await createContactIds(owner, 1)),
  );
  return { owner, approver, id };
}

test.each([
  ['segments_list', 200],
  ['agreements_list', 404],
])(
  'after %s, an approver who is not the owner gets %i for the run',
  async (readTool, expectedStatus) => {
    const { approver, id } = await createWaitingRun(readTool);

    expect((await approver.send(getAgentRun, { id })).status).toBe(
      expectedStatus,
    );
  },
);

test('the owner sees a run that read agreements', async () => {
  const { owner, id } = await createWaitingRun('agreements_list');

  expect((await owner.call(getAgentRun, { id })).status).toBe(
    'awaiting_approval',
  );
});

test('an approver is not notified of a run that they cannot see', async () => {
  const { approver } = await createWaitingRun('agreements_list');

  expect((await approver.call(listNotifications)).items).toEqual([]);
});

test('a key cannot reject another member’s card by cancelling its run', async () => {
  const owner = await createOwner();
  const member = await server.createMember(owner);
  const key = await createKeyClient(owner, server);
  const { id } = await startRun(
    member,
    buildTagReply(await createContactIds(member, 1)),
  );

  expect((await key.send(cancelAgentRun, { id })).status).toBe(404);
});
