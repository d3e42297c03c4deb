import {
  RUN_STATUSES,
  STEP_KINDS,
  STEP_STATUSES,
  type AgentStep,
  type RunFailure,
  type ToolArguments,
} from '@worksprig/core/agent';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { defineUserIdColumn, users } from '../accounts/tables';
import {
  defineRecordColumns,
  defineWorkspaceIdColumn,
} from '../workspaces/tables';

export interface OutlineItem {
  tool: string;
  title: string;
}

export interface ValidCall {
  tool: string;
  args: ToolArguments;
}

export interface InvalidCall {
  tool: string;
  error: string;
}

export interface RunPlan {
  /** Outlined steps that have not started. */
  outline: OutlineItem[];
  /** Calls of the last reply that have not started. */
  queuedCalls: ValidCall[];
  /** Calls of the last reply that the model is asked to repair. */
  invalidCalls: InvalidCall[];
}

export interface StepLog extends Pick<
  AgentStep,
  'title' | 'summary' | 'links' | 'preview' | 'undoReport'
> {
  /** The model's own arguments, once a person has edited them. */
  originalArgs?: ToolArguments;
}

/** A row is the standing approval of `userId`. It counts only while that user owns the workspace. */
export const agentAutoApprovals = pgTable('agent_auto_approvals', {
  workspaceId: defineWorkspaceIdColumn().primaryKey(),
  userId: defineUserIdColumn(),
});

/** Names and addresses occur only in `prompt`, `reply` and `plan`. */
export const agentRuns = pgTable(
  'agent_runs',
  {
    ...defineRecordColumns(),
    userId: defineUserIdColumn(),
    conversationId: uuid().notNull(),
    prompt: text().notNull(),
    reply: text(),
    plan: jsonb().$type<RunPlan>().notNull(),
    status: text({ enum: RUN_STATUSES }).notNull(),
    failure: jsonb().$type<RunFailure>(),
    creditsUsed: integer().notNull().default(0),
    /** Credits held for the first model call, until that call starts. */
    creditHold: jsonb().$type<{ id: string; amount: number }>(),
    turnCount: integer().notNull().default(0),
    /** Consecutive replies that had an invalid call. */
    invalidReplyCount: integer().notNull().default(0),
    hasReadGuestText: boolean().notNull().default(false),
    /** When the run times out or its card expires. Null once it has finished. */
    deadlineAt: instant(),
    /** The working time that was left when the run last began to wait. */
    remainingMs: integer().notNull(),
    finishedAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    index('agent_runs_newest').on(table.workspaceId, table.createdAt, table.id),
    index('agent_runs_by_user').on(table.userId, table.createdAt),
    index('agent_runs_by_conversation').on(
      table.workspaceId,
      table.conversationId,
    ),
    index('agent_runs_by_deadline')
      .on(table.deadlineAt)
      .where(sql`${table.deadlineAt} is not null`),
  ],
);

/** Names and addresses occur only in `args`, `result` and `log`. */
export const agentSteps = pgTable(
  'agent_steps',
  {
    ...defineRecordColumns(),
    runId: uuid().notNull(),
    stepIndex: integer().notNull(),
    kind: text({ enum: STEP_KINDS }).notNull(),
    tool: text().notNull(),
    args: jsonb().$type<ToolArguments>().notNull(),
    result: jsonb(),
    log: jsonb().$type<StepLog>().notNull(),
    status: text({ enum: STEP_STATUSES }).notNull(),
    revision: integer().notNull().default(1),
    /** The frozen targets of a selection or an audience. */
    contactIds: uuid().array().notNull().default([]),
    /** A hash of what the card showed, to detect a later edit of its record. */
    fingerprint: text(),
    isAutoApproved: boolean().notNull().default(false),
    decidedById: uuid().references(() => users.id, { onDelete: 'set null' }),
    decidedAt: instant(),
    /** Ids, tags and hashes. */
    undoState: jsonb(),
    undoneById: uuid().references(() => users.id, { onDelete: 'set null' }),
    undoneAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    defineWorkspaceReference(
      'agent_steps_run',
      [table.workspaceId, table.runId],
      agentRuns,
    ),
    uniqueIndex('agent_steps_order').on(
      table.workspaceId,
      table.runId,
      table.stepIndex,
    ),
    uniqueIndex('agent_steps_single_pending')
      .on(table.workspaceId, table.runId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type RunRow = typeof agentRuns.$inferSelect;
/** Without the columns that can hold thousands of ids. */
export type StepRow = Omit<
  typeof agentSteps.$inferSelect,
  'contactIds' | 'undoState'
>;
