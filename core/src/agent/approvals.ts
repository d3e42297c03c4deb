import { z } from 'zod';
import { defineOperation, emptySchema } from '../common';

// The navigation badge loads this file with the first screen, so it imports no other agent schema.

export const pendingApprovalsSchema = z.object({
  count: z.number().int(),
  /** The newest cards. */
  items: z.array(
    z.object({
      id: z.string(),
      runId: z.string(),
      title: z.string(),
      requesterName: z.string(),
      createdAt: z.string(),
    }),
  ),
  /** Whom the cards wait for. Empty when the caller may approve them. */
  approverNames: z.array(z.string()),
});

export type PendingApprovals = z.infer<typeof pendingApprovalsSchema>;

export const listPendingApprovals = defineOperation({
  name: 'agent_approvals_list',
  summary: 'List the cards that you may approve, or that your own runs wait on',
  method: 'GET',
  path: '/agent/approvals',
  access: 'member',
  effect: 'read',
  input: emptySchema,
  output: pendingApprovalsSchema,
});
