import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import {
  assertModelConfigured,
  requestCompletion,
  type ModelRequest,
} from '../../platform/model/client';
import type { ModelReply } from '../../platform/model/reply';
import { holdCredits, redeemHold, releaseHold, type CreditHold } from './holds';
import { spendCredits } from './ledger';

const TOKENS_PER_CREDIT = 1000;
const MIN_ANSWER_TOKENS = 200;
// The tokenizer is unknown. English averages about 4 bytes a token, so this overestimates.
const BYTES_PER_TOKEN = 3;

interface MeteredRequest extends ModelRequest {
  reason: 'agent' | 'ai_coach';
  /** Shown in the ledger, which every member can read. */
  description: string;
  /** From `holdModelCredits`, for a call that a job makes after its request has been accepted. */
  hold?: CreditHold;
}

function estimateTokens(value: unknown): number {
  return Math.ceil(Buffer.byteLength(JSON.stringify(value)) / BYTES_PER_TOKEN);
}

function convertTokensToCredits(tokenCount: number): number {
  return Math.ceil(tokenCount / TOKENS_PER_CREDIT);
}

/** Holds credits for the prompt and the longest answer. Throws a 402 when no useful answer fits. */
export function holdModelCredits(
  context: WorkspaceContext,
  { messages, tools, maxAnswerTokens }: ModelRequest,
): Promise<CreditHold> {
  const promptTokens = estimateTokens({ messages, tools });
  return holdCredits(context, {
    minimum: convertTokensToCredits(
      promptTokens + Math.min(MIN_ANSWER_TOKENS, maxAnswerTokens),
    ),
    maximum: convertTokensToCredits(promptTokens + maxAnswerTokens),
  });
}

/**
 * Holds credits, calls the model, and settles. `context` must not be in a transaction.
 * `saveReply` runs in the settling transaction, so the charge and the result commit together.
 * Any failure, including an abort or an error from `saveReply`, charges nothing.
 */
export async function callMeteredModel<C extends WorkspaceContext, Result>(
  context: C,
  { reason, description, ...request }: MeteredRequest,
  saveReply: (
    transaction: C,
    reply: ModelReply & { creditsUsed: number },
  ) => Promise<Result>,
): Promise<Result> {
  assertModelConfigured(context.settings);
  const { messages, tools, maxAnswerTokens } = request;
  const promptTokens = estimateTokens({ messages, tools });
  const hold = request.hold ?? (await holdModelCredits(context, request));

  try {
    const reply = await requestCompletion(context, {
      ...request,
      maxAnswerTokens: Math.min(
        maxAnswerTokens,
        hold.amount * TOKENS_PER_CREDIT - promptTokens,
      ),
    });
    const totalTokens =
      reply.totalTokens ??
      promptTokens + estimateTokens([reply.text, reply.toolCalls]);
    return await runInTransaction(context, async transaction => {
      const creditsUsed = Math.min(
        convertTokensToCredits(totalTokens),
        await redeemHold(transaction, hold),
      );
      if (creditsUsed > 0) {
        await spendCredits(transaction, {
          amount: creditsUsed,
          reason,
          description,
        });
      }
      return saveReply(transaction, { ...reply, creditsUsed });
    });
  } catch (error) {
    await releaseHold(context, hold);
    throw error;
  }
}
