import { z } from 'zod';
import { recordLinkSchema } from '../common';

export const RUN_STATUSES = [
  'planning',
  'awaiting_approval',
  'running',
  'done',
  'rejected',
  'failed',
] as const;
export const STEP_KINDS = ['read', 'write'] as const;
export const STEP_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'done',
  'error',
] as const;

export const toolArgumentsSchema = z.record(z.string(), z.unknown());

const namedLinkSchema = recordLinkSchema.extend({ name: z.string() });

/** The content of an approval card. */
const stepPreviewSchema = z.object({
  title: z.string(),
  /** The current values of the fields that change, or of a record that is deleted. */
  before: toolArgumentsSchema,
  after: toolArgumentsSchema,
  /** Consequences that the fields do not show. */
  notes: z.array(z.string()),
  /** The number of frozen target contacts. */
  contactCount: z.number().int(),
  cost: z.number().int(),
  canUndo: z.boolean(),
});

export const targetContactSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  tags: z.array(z.string()),
});

const referenceSchema = z.object({
  id: z.string(),
  name: z.string(),
  isContact: z.boolean(),
});

/** Names that are read from the records on each request, and never stored with the step. */
const stepTargetsSchema = z.object({
  firstContacts: z.array(targetContactSchema),
  /** The records whose ids occur in the preview. */
  references: z.array(referenceSchema),
});

const undoReportSchema = z.object({
  revertedCount: z.number().int(),
  skippedCount: z.number().int(),
  /** The first of the records that were kept because they changed after the step. */
  skipped: z.array(namedLinkSchema),
});

export const agentStepSchema = z.object({
  id: z.string(),
  runId: z.string(),
  kind: z.enum(STEP_KINDS),
  tool: z.string(),
  args: toolArgumentsSchema,
  status: z.enum(STEP_STATUSES),
  revision: z.number().int(),
  result: z.unknown(),
  title: z.string(),
  /** The result or the error, in words. */
  summary: z.string(),
  links: z.array(namedLinkSchema),
  preview: stepPreviewSchema.nullable(),
  /** Within a run, only a pending step has it. */
  targets: stepTargetsSchema.nullable(),
  isEdited: z.boolean(),
  isAutoApproved: z.boolean(),
  decidedById: z.string().nullable(),
  decidedAt: z.string().nullable(),
  undoneById: z.string().nullable(),
  undoneAt: z.string().nullable(),
  undoReport: undoReportSchema.nullable(),
});

export const agentRunSummarySchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  userId: z.string(),
  /** The id of the first run of the conversation. */
  conversationId: z.string(),
  prompt: z.string(),
  status: z.enum(RUN_STATUSES),
  /** For model calls. The cost of a step is in its preview. */
  creditsUsed: z.number().int(),
  createdAt: z.string(),
});

export const agentRunSchema = agentRunSummarySchema.extend({
  steps: z.array(agentStepSchema),
  /** Outlined steps that have not started. */
  plannedSteps: z.array(
    z.object({ title: z.string(), kind: z.enum(STEP_KINDS) }),
  ),
  reply: z.string().nullable(),
  failure: z.object({ code: z.string(), detail: z.string() }).nullable(),
});

export type AgentRun = z.infer<typeof agentRunSchema>;
export type AgentStep = z.infer<typeof agentStepSchema>;
export type NamedLink = z.infer<typeof namedLinkSchema>;
export type RunFailure = NonNullable<AgentRun['failure']>;
export type RunStatus = AgentRun['status'];
export type StepKind = AgentStep['kind'];
export type StepPreview = z.infer<typeof stepPreviewSchema>;
export type StepReference = z.infer<typeof referenceSchema>;
export type TargetContact = z.infer<typeof targetContactSchema>;
export type ToolArguments = z.infer<typeof toolArgumentsSchema>;
export type UndoReport = z.infer<typeof undoReportSchema>;

/** The server is working on the run. */
export function isRunActive({ status }: { status: RunStatus }): boolean {
  return status === 'planning' || status === 'running';
}

export function isRunFinished(run: { status: RunStatus }): boolean {
  return !isRunActive(run) && run.status !== 'awaiting_approval';
}
