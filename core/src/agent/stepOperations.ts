import { z } from 'zod';
import {
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  agentStepSchema,
  targetContactSchema,
  toolArgumentsSchema,
} from './schemas';

export const getAgentStep = defineOperation({
  name: 'agent_steps_get',
  summary: 'Read a step with the names of its targets',
  method: 'GET',
  path: '/agent/steps/{id}',
  access: 'member',
  effect: 'read',
  input: idObjectSchema,
  output: agentStepSchema,
});

export const listAgentStepContacts = defineOperation({
  name: 'agent_steps_list_contacts',
  summary: 'List the target contacts of a step',
  method: 'GET',
  path: '/agent/steps/{id}/contacts',
  access: 'member',
  effect: 'read',
  input: pageInputSchema.extend({ id: idSchema }),
  output: definePage(targetContactSchema),
});

export const getAgentStepForm = defineOperation({
  name: 'agent_steps_get_form',
  summary: 'Read the values and choices for editing a pending step',
  method: 'GET',
  path: '/agent/steps/{id}/form',
  access: 'member',
  effect: 'read',
  input: idObjectSchema,
  output: z.object({
    values: toolArgumentsSchema,
    /** The frozen targets. Empty when they are too many to edit one by one. */
    contactIds: z.array(z.string()),
    /** The records that `id` may be changed to. */
    records: z.array(z.object({ id: z.string(), name: z.string() })),
  }),
});

export type AgentStepForm = z.infer<typeof getAgentStepForm.output>;

export const editAgentStep = defineOperation({
  name: 'agent_steps_update',
  summary:
    'Replace the arguments of a pending step, which makes a new revision',
  method: 'PATCH',
  path: '/agent/steps/{id}',
  access: 'member',
  effect: 'write',
  input: idObjectSchema.extend({ args: toolArgumentsSchema }),
  output: agentStepSchema,
});

export const approveAgentStep = defineOperation({
  name: 'agent_steps_approve',
  summary: 'Approve one revision of a step, which then runs once',
  method: 'POST',
  path: '/agent/steps/{id}/approve',
  access: 'member',
  effect: 'write',
  input: idObjectSchema.extend({
    revision: z.number().int().min(1).default(1),
  }),
  output: agentStepSchema,
});

export const rejectAgentStep = defineOperation({
  name: 'agent_steps_reject',
  summary: 'Reject a step, which stops its run',
  method: 'POST',
  path: '/agent/steps/{id}/reject',
  access: 'member',
  effect: 'write',
  input: idObjectSchema,
  output: agentStepSchema,
});

export const undoAgentStep = defineOperation({
  name: 'agent_steps_undo',
  summary: 'Reverse a step, except in records that have changed since',
  method: 'POST',
  path: '/agent/steps/{id}/undo',
  access: 'member',
  effect: 'write',
  input: idObjectSchema,
  output: agentStepSchema,
});
