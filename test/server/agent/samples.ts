import {
  approveAgentStep,
  createAgentRun,
  getAgentRun,
  SUGGESTED_TASKS,
} from '@worksprig/core/agent';

async function createWaitingRun(owner, server) {
  const { id } = await owner.call(createAgentRun, {
    prompt: SUGGESTED_TASKS.designPoster,
  });
  await server.runJobs();
  return owner.call(getAgentRun, { id });
}

async function createRunInput(owner, server) {
  return { id: (await createWaitingRun(owner, server)).id };
}

async function createStepInput(owner, server) {
  return { id: (await createWaitingRun(owner, server)).steps[0].id };
}

export const operationSamples = {
  agent_update_settings: () => ({ autoApprove: true }),
  agent_runs_create: () => ({ prompt: SUGGESTED_TASKS.designPoster }),
  agent_runs_get: createRunInput,
  agent_runs_get_conversation: createRunInput,
  agent_runs_cancel: createRunInput,
  agent_steps_get: createStepInput,
  agent_steps_list_contacts: createStepInput,
  agent_steps_get_form: createStepInput,
  agent_steps_update: async (owner, server) => ({
    ...(await createStepInput(owner, server)),
    args: { template: 'sale', headline: 'Half price' },
  }),
  agent_steps_approve: createStepInput,
  agent_steps_reject: createStepInput,
  async agent_steps_undo(owner, server) {
    const { id } = await owner.call(
      approveAgentStep,
      await createStepInput(owner, server),
    );
    return { id };
  },
};
