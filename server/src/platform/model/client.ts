import { addAbortListener } from 'node:events';
import OpenAI, { APIError } from 'openai';
import type { Context } from '../context';
import type { Settings } from '../settings';
import { SECOND_MS } from '../time/clock';
import { ModelError } from './errors';
import { parseReply, type ModelReply } from './reply';

export type ModelMessage = OpenAI.ChatCompletionMessageParam;

export interface ModelRequest {
  messages: ModelMessage[];
  tools?: OpenAI.ChatCompletionFunctionTool[];
  maxAnswerTokens: number;
  /** Aborting rejects the call with `signal.reason`. */
  signal?: AbortSignal;
}

export function isModelConfigured(settings: Settings): boolean {
  return settings.MODEL_URL !== undefined;
}

export function assertModelConfigured(settings: Settings): void {
  if (!isModelConfigured(settings)) {
    throw new ModelError('model_not_configured');
  }
}

function createClient(settings: Settings, signal: AbortSignal): OpenAI {
  const headers = {
    Accept: 'application/json',
    'Content-Type': 'application/json',
    ...(settings.MODEL_API_KEY && {
      Authorization: `Bearer ${settings.MODEL_API_KEY}`,
    }),
  };
  return new OpenAI({
    baseURL: settings.MODEL_URL,
    apiKey: 'unused',
    maxRetries: 0,
    logLevel: 'off',
    // The library's headers are replaced, because it derives some from OPENAI_* variables.
    fetch: (url, init) =>
      fetch(url, { ...init, headers, signal, redirect: 'manual' }),
  });
}

function convertRequestError(error: unknown): ModelError {
  if (error instanceof SyntaxError) {
    return new ModelError('model_invalid_reply');
  }
  const status = error instanceof APIError ? error.status : undefined;
  if (status === 503 || status === 429) {
    return new ModelError('model_loading');
  }
  return new ModelError(
    status && status < 500 ? 'model_rejected' : 'model_unavailable',
  );
}

/** One unmetered chat completion. Features use `callMeteredModel`, which charges for it. */
export async function requestCompletion(
  { settings, logger }: Pick<Context, 'settings' | 'logger'>,
  { messages, tools, maxAnswerTokens, signal }: ModelRequest,
): Promise<ModelReply> {
  // Without a `baseURL`, the library would default to its vendor's host.
  assertModelConfigured(settings);
  // On Node 20, signals from AbortSignal.timeout and .any can be garbage-collected before they fire.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(
    abortRequest,
    settings.MODEL_TIMEOUT_SECONDS * SECOND_MS,
  );
  const abortListener = signal && addAbortListener(signal, abortRequest);
  const body = await createClient(settings, controller.signal)
    .chat.completions.create({
      model: settings.MODEL_NAME,
      messages,
      tools: tools?.length ? tools : undefined,
      // Ollama ignores the newer `max_completion_tokens`.
      max_tokens: maxAnswerTokens,
    })
    .catch((error: unknown) => {
      signal?.throwIfAborted();
      logger.warn({ error }, 'Model request failed');
      throw controller.signal.aborted
        ? new ModelError('model_timeout')
        : convertRequestError(error);
    })
    .finally(() => {
      clearTimeout(timer);
      abortListener?.[Symbol.dispose]();
    });
  return parseReply(body);
}
