import { z } from 'zod';
import {
  APP_AND_KEY,
  defineOperation,
  definePage,
  defineRequiredText,
  emptySchema,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import { agentRunSchema, agentRunSummarySchema } from './schemas';

const agentSettingsSchema = z.object({ autoApprove: z.boolean() });

export const getAgent = defineOperation({
  name: 'agent_get',
  summary: 'Read the agent’s settings and your current conversation',
  method: 'GET',
  path: '/agent',
  access: 'member',
  effect: 'read',
  input: emptySchema,
  output: agentSettingsSchema.extend({
    isAvailable: z.boolean(),
    /** The caller's latest run, while it is unfinished or recent. */
    currentRunId: z.string().nullable(),
  }),
});

export const updateAgentSettings = defineOperation({
  name: 'agent_update_settings',
  summary: 'Turn auto-approve on or off',
  method: 'PUT',
  path: '/agent/settings',
  access: 'owner',
  effect: 'write',
  input: agentSettingsSchema,
  output: agentSettingsSchema,
});

export const createAgentRun = defineOperation({
  name: 'agent_runs_create',
  summary: 'Give the agent a task',
  method: 'POST',
  path: '/agent/runs',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: z.object({
    id: idSchema.optional(),
    prompt: defineRequiredText(2000),
    previousRunId: idSchema
      .nullish()
      .describe(
        'The run to continue, or null for a new conversation. By default, a run that just asked you a question',
      ),
  }),
  output: agentRunSchema,
});

export const listAgentRuns = defineOperation({
  name: 'agent_runs_list',
  summary: 'List your runs, or all runs if you may approve, newest first',
  method: 'GET',
  path: '/agent/runs',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(agentRunSummarySchema),
});

export const getAgentRun = defineOperation({
  name: 'agent_runs_get',
  summary: 'Read a run with its steps',
  method: 'GET',
  path: '/agent/runs/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: agentRunSchema,
});

export const getAgentConversation = defineOperation({
  name: 'agent_runs_get_conversation',
  summary: 'Read a run and the runs that it continues, oldest first',
  method: 'GET',
  path: '/agent/runs/{id}/conversation',
  access: 'member',
  effect: 'read',
  input: idObjectSchema,
  output: z.object({ items: z.array(agentRunSchema) }),
});

export const cancelAgentRun = defineOperation({
  name: 'agent_runs_cancel',
  summary: 'Stop a run, which ends as rejected',
  method: 'POST',
  path: '/agent/runs/{id}/cancel',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema,
  output: agentRunSchema,
});
