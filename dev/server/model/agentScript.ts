import { OUTLINE_TOOL_NAME } from '../../../server/src/modules/agent/model/toolSchemas';
import { AGENT_TASKS, type Exchange } from './agentTasks';
import type { CompletionRequest, ModelScript } from './script';

function listExchanges({ messages }: CompletionRequest): Exchange[] {
  const calls = messages.flatMap(message => message.tool_calls ?? []);
  return calls.map(call => {
    const message = messages.find(
      ({ tool_call_id }) => tool_call_id === call.id,
    );
    const content = JSON.parse(message?.content ?? '{}');
    // The result of an edited step is wrapped together with a note.
    return {
      args: JSON.parse(call.function.arguments),
      result: content.result ?? content,
    };
  });
}

/** Plays the suggested tasks: an outline, one call a turn, then a reply. */
export const answerAsAgent: ModelScript = request => {
  const { messages, tools = [] } = request;
  if (!messages[0]?.content?.startsWith('You are the Worksprig agent')) {
    return undefined;
  }
  const prompt =
    messages.findLast(({ role }) => role === 'user')?.content ?? '';
  const task = AGENT_TASKS.find(({ pattern }) => pattern.test(prompt));
  if (!task) {
    return {
      content:
        'I am a scripted stand-in and can only play the suggested tasks. Set MODEL_URL to use a real model.',
    };
  }

  const exchanges = listExchanges(request);
  if (exchanges.length === 0 && tools.length === 1) {
    const steps = task.steps.map(({ tool, title }) => ({ tool, title }));
    return { toolCalls: [{ name: OUTLINE_TOOL_NAME, arguments: { steps } }] };
  }
  const lastResult = exchanges.at(-1)?.result;
  if (lastResult?.error) {
    return { content: `I had to stop. ${lastResult.error}` };
  }
  if (lastResult?.count === 0) {
    return { content: task.notFoundReply };
  }
  const step = task.steps[exchanges.length];
  return step
    ? {
        toolCalls: [
          {
            name: step.tool,
            arguments: step.buildArguments(exchanges, messages[0].content),
          },
        ],
      }
    : { content: task.buildReply(exchanges) };
};
