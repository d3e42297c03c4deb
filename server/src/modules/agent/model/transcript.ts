import type { ModelMessage } from '../../../platform/model/client';
import type { InvalidCall, RunRow, StepRow } from '../tables';
import { shortenForModel } from '../tools/results';

// The transcript is derived from the steps on each turn, so no second copy of their data is stored.

const EDIT_NOTE =
  'The user edited your arguments to these. That is final: do not redo or extend this step.';

function buildExchange(
  index: number,
  tool: string,
  args: unknown,
  result: unknown,
): ModelMessage[] {
  // Some chat templates accept only ids of nine letters and digits.
  const id = `call${String(index).padStart(5, '0')}`;
  return [
    {
      role: 'assistant',
      content: '',
      tool_calls: [
        {
          id,
          type: 'function',
          function: { name: tool, arguments: JSON.stringify(args) },
        },
      ],
    },
    { role: 'tool', tool_call_id: id, content: JSON.stringify(result) },
  ];
}

function buildStepResult(step: StepRow, result: unknown): unknown {
  if (step.status === 'error') {
    return { error: step.log.summary };
  }
  if (step.undoneAt) {
    return { note: 'The user undid this step. Do not redo it.' };
  }
  return step.log.originalArgs ? { result, note: EDIT_NOTE } : result;
}

export function buildStepMessages(
  step: StepRow,
  timeZone: string,
): ModelMessage[] {
  return buildExchange(
    step.stepIndex,
    step.tool,
    shortenForModel(step.args, timeZone),
    buildStepResult(step, step.result),
  );
}

/** Keeps only the summary and the first record's id, for a prompt that would be too large. */
export function buildCompactStepMessages(step: StepRow): ModelMessage[] {
  const { summary, links } = step.log;
  return buildExchange(
    step.stepIndex,
    step.tool,
    {},
    buildStepResult(step, { summary, firstId: links[0]?.id }),
  );
}

export function buildRepairMessages(
  invalidCalls: InvalidCall[],
  stepCount: number,
): ModelMessage[] {
  return invalidCalls.flatMap(({ tool, error }, index) =>
    buildExchange(
      stepCount + index,
      tool,
      {},
      { error: `Invalid call, not run. ${error}` },
    ),
  );
}

/** An earlier run of the conversation: its prompt, its outcome and the ids that a follow-up may need. */
export function buildEarlierRunMessages(
  run: RunRow,
  steps: StepRow[],
): ModelMessage[] {
  const stepLines = steps.map(({ tool, status, undoneAt, log }) => {
    const records = log.links.map(({ id, name }) => ({ id, name }));
    return `[Result of ${tool}, ${undoneAt ? 'undone' : status}: ${JSON.stringify({ summary: log.summary, records })}]`;
  });
  const outcome =
    run.reply ?? run.failure?.detail ?? 'The user stopped this task.';
  return [
    // In its own message, the model would imitate these lines instead of calling tools.
    { role: 'user', content: [run.prompt, ...stepLines].join('\n') },
    { role: 'assistant', content: outcome },
  ];
}
