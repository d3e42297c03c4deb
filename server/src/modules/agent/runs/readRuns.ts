import type { AgentRun } from '@worksprig/core/agent';
import type { PageInput } from '@worksprig/core/common';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import { queryNewestRows } from '../../../platform/database/paging';
import { getInstant, HOUR_MS } from '../../../platform/time/clock';
import {
  getVisibleRun,
  listEarlierRuns,
  listStepRows,
  matchVisibleRuns,
} from '../rows';
import { presentStep, readStepTargets } from '../steps/readSteps';
import { agentRuns, type RunRow } from '../tables';
import { getToolKind } from '../tools/catalogue';

const CONVERSATION_IDLE_TIMEOUT_MS = HOUR_MS;
const MAX_SHOWN_EARLIER_RUN_COUNT = 9;

export async function presentRun(
  context: MemberContext,
  run: RunRow,
): Promise<AgentRun> {
  const steps = [];
  for (const step of await listStepRows(context, run.id)) {
    const targets =
      step.status === 'pending' ? await readStepTargets(context, step) : null;
    steps.push({ ...presentStep(context, run, step), targets });
  }
  const plannedSteps = run.plan.outline.map(({ title, tool }) => ({
    title,
    kind: getToolKind(context, tool),
  }));
  return { ...run, steps, plannedSteps };
}

/** Reads from one snapshot, so that the status of a run always agrees with its steps. */
function readSnapshot<Result>(
  context: MemberContext,
  read: (snapshot: MemberContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(db => read({ ...context, db }), {
    isolationLevel: 'repeatable read',
  });
}

export function getRun(context: MemberContext, { id }: { id: string }) {
  return readSnapshot(context, async snapshot =>
    presentRun(snapshot, await getVisibleRun(snapshot, id)),
  );
}

export function getConversation(
  context: MemberContext,
  { id }: { id: string },
) {
  return readSnapshot(context, async snapshot => {
    const lastRun = await getVisibleRun(snapshot, id);
    const earlierRuns = await listEarlierRuns(
      snapshot,
      lastRun,
      MAX_SHOWN_EARLIER_RUN_COUNT,
    );
    const items = [];
    for (const run of [...earlierRuns, lastRun]) {
      items.push(await presentRun(snapshot, run));
    }
    return { items };
  });
}

export function listRuns(context: MemberContext, page: PageInput) {
  return queryNewestRows(
    context.db,
    agentRuns,
    matchVisibleRuns(context),
    page,
  );
}

/** The actor's latest run, while it is unfinished or finished recently. */
export async function findCurrentRun(
  context: MemberContext,
): Promise<RunRow | undefined> {
  const isOwn = eq(agentRuns.userId, context.actor.userId);
  const { items } = await queryNewestRows(
    context.db,
    agentRuns,
    matchVisibleRuns(context, isOwn),
    { limit: 1 },
  );
  const idleSince = getInstant(context.clock, -CONVERSATION_IDLE_TIMEOUT_MS);
  return items.find(
    run => run.finishedAt === null || run.finishedAt > idleSince,
  );
}
