import { eq } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { readInBatches } from '../../platform/database/batches';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
} from '../../platform/database/queries';
import {
  createRedactor,
  listStrings,
  type ErasedIdentity,
  type MentionFinder,
} from '../../platform/erasure/mentions';
import { agentRuns, agentSteps, type RunRow, type StepRow } from './tables';

const RUN_BATCH_SIZE = 50;

type Redactor = ReturnType<typeof createRedactor>;
type StepContent = Pick<StepRow, 'id' | 'runId' | 'args' | 'result' | 'log'>;

async function attachSteps(context: WorkspaceContext, runs: RunRow[]) {
  const { id, runId, args, result, log } = agentSteps;
  const runIds = runs.map(run => run.id);
  const steps: StepContent[] = await context.db
    .select({ id, runId, args, result, log })
    .from(agentSteps)
    .where(matchWorkspace(context, agentSteps, matchIds(runId, runIds)));
  return runs.map(run => ({
    ...run,
    steps: steps.filter(step => step.runId === run.id),
  }));
}

/** Arguments, results and previews can hold any field of a contact, so they are dropped whole. */
async function redactStep(
  context: WorkspaceContext,
  { id, args, result, log }: StepContent,
  redact: Redactor,
) {
  const hasMention = (value: unknown) =>
    listStrings(value).some(text => redact(text) !== text);
  if (!hasMention([args, result, log])) {
    return;
  }
  await context.db
    .update(agentSteps)
    .set({
      args: {},
      result: null,
      undoState: null,
      log: {
        title: redact(log.title),
        summary: log.summary && redact(log.summary),
        links: log.links.filter(link => !hasMention(link)),
        preview: null,
        undoReport: hasMention(log.undoReport) ? null : log.undoReport,
      },
    })
    .where(matchRecord(context, agentSteps, id));
}

async function redactRun(
  context: WorkspaceContext,
  { id, prompt, reply, plan, failure }: RunRow,
  redact: Redactor,
) {
  await context.db
    .update(agentRuns)
    .set({
      prompt: redact(prompt),
      reply: reply && redact(reply),
      failure: failure && { ...failure, detail: redact(failure.detail) },
      plan: {
        ...plan,
        outline: plan.outline.map(item => ({
          ...item,
          title: redact(item.title),
        })),
      },
    })
    .where(matchRecord(context, agentRuns, id));
}

/** A conversation is redacted as a whole, because a later task may use only a first name. */
async function redactConversation(
  context: WorkspaceContext,
  conversationId: string,
  findMentions: MentionFinder,
): Promise<ErasedIdentity[]> {
  const runRows = await context.db
    .select()
    .from(agentRuns)
    .where(
      matchWorkspace(
        context,
        agentRuns,
        eq(agentRuns.conversationId, conversationId),
      ),
    )
    .for('no key update');
  const runs = await attachSteps(context, runRows);
  const identities = findMentions(runs);
  // A pending card must keep its arguments, and a reply in flight may repeat the name.
  if (runs.some(run => !run.finishedAt)) {
    return identities;
  }
  const redact = createRedactor(identities);
  for (const run of runs) {
    await redactRun(context, run, redact);
    for (const step of run.steps) {
      await redactStep(context, step, redact);
    }
  }
  return [];
}

export async function eraseRunMentions(
  context: WorkspaceContext,
  findMentions: MentionFinder,
): Promise<ErasedIdentity[]> {
  const conversationIds = new Set<string>();
  for await (const runRows of readInBatches(
    context.db,
    agentRuns,
    matchWorkspace(context, agentRuns),
    RUN_BATCH_SIZE,
  )) {
    for (const run of await attachSteps(context, runRows)) {
      if (findMentions(run).length > 0) {
        conversationIds.add(run.conversationId);
      }
    }
  }
  const deferredIdentities = [];
  for (const conversationId of conversationIds) {
    deferredIdentities.push(
      ...(await runInTransaction(context, transaction =>
        redactConversation(transaction, conversationId, findMentions),
      )),
    );
  }
  return deferredIdentities;
}
