import type { MemberContext } from '../../../platform/context';
import { ProblemError } from '../../../platform/errors';
import type {
  ModelMessage,
  ModelRequest,
} from '../../../platform/model/client';
import {
  FAILURE_DETAILS,
  MAX_ANSWER_TOKENS,
  MAX_PROMPT_BYTES,
} from '../limits';
import { listEarlierRuns, listStepRows } from '../rows';
import type { RunRow, StepRow } from '../tables';
import { listToolOperations } from '../tools/catalogue';
import { countJsonBytes } from '../tools/results';
import {
  describeCatalogue,
  describeOutline,
  describeRules,
  describeTeam,
} from './systemPrompt';
import { buildOperationSchema, OUTLINE_TOOL_SCHEMA } from './toolSchemas';
import {
  buildCompactStepMessages,
  buildEarlierRunMessages,
  buildRepairMessages,
  buildStepMessages,
} from './transcript';

const MAX_EARLIER_RUN_COUNT = 4;
const MEMBER_ARGUMENTS = [
  'memberId',
  'assigneeId',
  'hostId',
  'attendeeIds',
  'shifts',
];

/** What one prompt includes. */
interface PromptContent {
  run: RunRow;
  steps: StepRow[];
  team: string;
  earlierRuns: ModelMessage[][];
  toolNames: string[];
  hasCatalogue: boolean;
  /** How many of the oldest steps are reduced to their summary. */
  compactStepCount: number;
}

function renderPrompt(context: MemberContext, content: PromptContent) {
  const { run, steps } = content;
  const operations = listToolOperations(context).filter(({ name }) =>
    content.toolNames.includes(name),
  );
  const needsTeam = operations.some(({ input }) =>
    MEMBER_ARGUMENTS.some(name => name in input.shape),
  );
  const instructions = [
    describeRules(context),
    content.hasCatalogue
      ? describeCatalogue(context)
      : describeOutline(context, run.plan.outline),
    ...(needsTeam ? [content.team] : []),
  ];
  const messages: ModelMessage[] = [
    { role: 'system', content: instructions.join('\n') },
    ...content.earlierRuns.flat(),
    { role: 'user', content: run.prompt },
    ...steps.flatMap((step, index) =>
      index < content.compactStepCount
        ? buildCompactStepMessages(step)
        : buildStepMessages(step, context.actor.timeZone),
    ),
    ...buildRepairMessages(run.plan.invalidCalls, steps.length),
  ];
  return {
    messages,
    tools: [...operations.map(buildOperationSchema), OUTLINE_TOOL_SCHEMA],
  };
}

/** Yields `fullContent`, then ever smaller versions, dropping the least useful part first. */
function* iterateReductions(
  fullContent: PromptContent,
): Generator<PromptContent> {
  const { invalidCalls, outline } = fullContent.run.plan;
  const content = { ...fullContent };
  yield content;

  content.toolNames = [...invalidCalls, ...outline]
    .slice(0, 1)
    .map(({ tool }) => tool);
  yield content;
  content.earlierRuns = content.earlierRuns.slice(-1);
  yield content;
  content.hasCatalogue = false;
  yield content;
  while (content.compactStepCount < content.steps.length - 1) {
    content.compactStepCount++;
    yield content;
  }
  content.earlierRuns = [];
  yield content;
  content.compactStepCount = content.steps.length;
  yield content;
}

/** The next request of `run`. Throws a 422 when even the smallest version exceeds `MAX_PROMPT_BYTES`. */
export async function buildModelRequest(
  context: MemberContext,
  run: RunRow,
): Promise<ModelRequest> {
  const { outline, invalidCalls } = run.plan;
  const steps = await listStepRows(context, run.id);
  const earlierRuns = [];
  for (const earlierRun of await listEarlierRuns(
    context,
    run,
    MAX_EARLIER_RUN_COUNT,
  )) {
    earlierRuns.push(
      buildEarlierRunMessages(
        earlierRun,
        await listStepRows(context, earlierRun.id),
      ),
    );
  }
  const fullContent = {
    run,
    steps,
    earlierRuns,
    team: await describeTeam(context),
    toolNames: [...invalidCalls, ...outline, ...steps.slice(-1)].map(
      ({ tool }) => tool,
    ),
    hasCatalogue: steps.length === 0 && outline.length === 0,
    compactStepCount: 0,
  };
  for (const content of iterateReductions(fullContent)) {
    const prompt = renderPrompt(context, content);
    if (countJsonBytes(prompt) <= MAX_PROMPT_BYTES) {
      return { ...prompt, maxAnswerTokens: MAX_ANSWER_TOKENS };
    }
  }
  throw new ProblemError(422, 'prompt_limit', FAILURE_DETAILS.prompt_limit);
}
