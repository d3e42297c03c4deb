import * as z from 'zod';
import { generateId } from '../database/columns';
import { ModelError } from './errors';

// Some servers leave reasoning in `content`. The chat template may supply the opening tag,
// and a truncated reply lacks the closing one.
const REASONING_PATTERN = /^(.*?<\/think>|\s*<think>.*)/s;
// NUL and unpaired surrogates, neither of which PostgreSQL can store.
const UNSTORABLE_CHARACTERS_PATTERN = /[\0\p{Surrogate}]/gu;

export interface ToolCall {
  id: string;
  name: string;
  /** Unvalidated model output: it may not be JSON, and may hold an escaped NUL. */
  arguments: string;
}

export interface ModelReply {
  /** Empty only when there are tool calls. */
  text: string;
  toolCalls: ToolCall[];
  /** The reply reached `max_tokens`. */
  isTruncated: boolean;
  /** Undefined when the server reported no usage. */
  totalTokens: number | undefined;
}

const textSchema = z
  .string()
  .overwrite(text => text.replace(UNSTORABLE_CHARACTERS_PATTERN, ''));
const tokenCountSchema = z.int().nonnegative().catch(0);

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: textSchema.nullish(),
    tool_calls: z
      .array(
        z.object({
          id: textSchema.nullish(),
          // An incomplete call is passed on, so that the caller can ask for a repair.
          function: z.object({
            name: textSchema.catch(''),
            arguments: textSchema.catch(''),
          }),
        }),
      )
      .nullish(),
  }),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
  usage: z
    .object({
      prompt_tokens: tokenCountSchema,
      completion_tokens: tokenCountSchema,
      total_tokens: tokenCountSchema,
    })
    .nullish(),
});

export function parseReply(body: unknown): ModelReply {
  const completion = completionSchema.safeParse(body);
  if (!completion.success) {
    throw new ModelError('model_invalid_reply');
  }
  const {
    choices: [choice],
    usage,
  } = completion.data;
  const text = (choice.message.content ?? '')
    .replace(REASONING_PATTERN, '')
    .trim();
  const toolCalls = (choice.message.tool_calls ?? []).map(call => ({
    id: call.id || generateId(),
    ...call.function,
  }));
  if (text === '' && toolCalls.length === 0) {
    throw new ModelError('model_empty_reply');
  }
  const reportedTokens =
    usage &&
    (usage.total_tokens || usage.prompt_tokens + usage.completion_tokens);
  return {
    text,
    toolCalls,
    isTruncated: choice.finish_reason === 'length',
    totalTokens: reportedTokens || undefined,
  };
}
