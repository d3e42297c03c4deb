import {
  approveAgentStep,
  createAgentRun,
  getAgentRun,
  updateAgentSettings,
} from '@worksprig/core/agent';
import { countContacts } from '@worksprig/core/contacts';
import { afterEach } from 'vitest';
import { createSampleContact } from '../contacts/samples';
import { startTestModel } from '../support/testModel';
import { startTestServer } from '../support/testServer';

export function buildToolReply(name, args = {}) {
  return { toolCalls: [{ name, arguments: args }] };
}

export function buildTagReply(ids, tag = 'lead') {
  return buildToolReply('contacts_tag', { select: { ids }, add: [tag] });
}

export async function createContactIds(client, contactCount, fields = {}) {
  const ids = [];
  for (let index = 0; index < contactCount; index++) {
    ids.push((await createSampleContact(client, fields)).id);
  }
  return ids;
}

export async function countTagged(client, tag) {
  return (await client.call(countContacts, { tag })).total;
}

/** A server with a scripted model. After the queued replies, the model answers in plain text. */
export async function startAgentServer() {
  const model = await startTestModel();
  const server = await startTestServer({
    environment: { MODEL_URL: model.url },
  });
  // A turn left in the queue would take the next test's replies.
  afterEach(() => server.runJobs());

  async function createOwner({ autoApprove = false, ...options } = {}) {
    const owner = await server.createOwner({ credits: 1000, ...options });
    await owner.call(updateAgentSettings, { autoApprove });
    return owner;
  }

  /** Returns the run once it waits or has ended. */
  async function settleRun(client, id) {
    await server.runJobs();
    return client.call(getAgentRun, { id });
  }

  async function startRun(client, ...replies) {
    model.enqueueReplies(...replies);
    const { id } = await client.call(createAgentRun, { prompt: 'Do the task' });
    return settleRun(client, id);
  }

  async function approveLastStep(client, run) {
    const { id, revision } = run.steps.at(-1);
    await client.call(approveAgentStep, { id, revision });
    return settleRun(client, run.id);
  }

  /** Proposes and approves one write, and returns its step. */
  async function runApprovedWrite(client, reply) {
    return (await approveLastStep(client, await startRun(client, reply)))
      .steps[0];
  }

  return {
    model,
    server,
    createOwner,
    settleRun,
    startRun,
    approveLastStep,
    runApprovedWrite,
  };
}
