import type { CoachMessage } from '@worksprig/core/focus';
import type { MemberContext } from '../../platform/context';
import { assertModelConfigured } from '../../platform/model/client';
import { ModelError } from '../../platform/model/errors';
import {
  callMeteredModel,
  getSettlementDeadline,
  InsufficientCreditsError,
} from '../credits';
import {
  deleteMessage,
  failPendingQuestion,
  insertMessage,
  INTERRUPTED_MESSAGE,
  listCoachMessages,
  updateMessage,
} from './coachMessages';
import { buildCoachPrompt } from './coachPrompt';

// Leaves room for the hidden tokens of a reasoning model.
const MAX_ANSWER_TOKENS = 1000;
const HISTORY_MESSAGE_COUNT = 10;

/** A retry of the latest failed question reuses its row, so that the history shows it once. */
async function savePendingQuestion(
  context: MemberContext,
  text: string,
  latestMessage: CoachMessage | undefined,
): Promise<CoachMessage> {
  const pendingUntil = getSettlementDeadline(context);
  if (latestMessage?.failure && latestMessage.text === text) {
    await updateMessage(context, latestMessage.id, {
      pendingUntil,
      failure: null,
    });
    return latestMessage;
  }
  return insertMessage(context, { role: 'user', text, pendingUntil });
}

/** A 402 restores the history to its state before the request. Any other failure keeps `question`. */
function recordFailure(
  context: MemberContext,
  question: CoachMessage,
  error: unknown,
): Promise<void> {
  const saveFailure = (failure: string) =>
    failPendingQuestion(context, question.id, failure);
  if (error instanceof InsufficientCreditsError) {
    return question.failure
      ? saveFailure(question.failure)
      : deleteMessage(context, question.id);
  }
  return saveFailure(
    error instanceof ModelError ? error.message : INTERRUPTED_MESSAGE,
  );
}

export async function askCoach(
  context: MemberContext,
  { text }: { text: string },
): Promise<CoachMessage> {
  assertModelConfigured(context.settings);
  const { items: history } = await listCoachMessages(context, {
    limit: HISTORY_MESSAGE_COUNT,
  });
  const messages = await buildCoachPrompt(context, history, text);
  const question = await savePendingQuestion(context, text, history[0]);
  try {
    return await callMeteredModel(
      context,
      {
        messages,
        maxAnswerTokens: MAX_ANSWER_TOKENS,
        reason: 'ai_coach',
        description: 'Coach answer',
      },
      async (transaction, reply) => {
        // The coach offers no tools, so a reply with only tool calls is no answer.
        if (reply.text === '') {
          throw new ModelError('model_empty_reply');
        }
        await updateMessage(transaction, question.id, { pendingUntil: null });
        const answer = await insertMessage(transaction, {
          role: 'assistant',
          text: reply.text,
          creditsUsed: reply.creditsUsed,
          isTruncated: reply.isTruncated,
        });
        await context.storeIdempotentOutput?.(transaction, answer);
        return answer;
      },
    );
  } catch (error) {
    await recordFailure(context, question, error);
    throw error;
  }
}
