import { ApiError } from '@worksprig/core/client';
import { askCoach, getCoach, listCoachMessages } from '@worksprig/core/focus';
import { useEffect, useState } from 'react';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOperationQuery, usePagedQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 2000;

/** The server stores such a failure with its question, so the thread shows it. */
function isStoredFailure(error: unknown): boolean {
  const code = error instanceof ApiError ? error.problem.code : '';
  return code.startsWith('model_') && code !== 'model_not_configured';
}

export function useCoach() {
  const call = useApiCall();
  const status = useOperationQuery(getCoach, {});
  const history = usePagedQuery(listCoachMessages, {});
  const [draft, setDraft] = useState('');
  const [sentQuestion, setSentQuestion] = useState<{
    text: string;
    previousMessageId: string | undefined;
  }>();
  const { refetch } = history;
  const latestMessage = history.items?.[0];
  const hasPendingQuestion = latestMessage?.isPending === true;

  // A question asked before a restart, or on another device, has no request here to wait for.
  useEffect(() => {
    if (!hasPendingQuestion) {
      return undefined;
    }
    const timer = setInterval(() => refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingQuestion, refetch]);

  const question = useAction(async (text: string) => {
    const isRetry =
      Boolean(latestMessage?.failure) && latestMessage?.text === text.trim();
    const isDraft = text === draft;
    setSentQuestion(
      isRetry ? undefined : { text, previousMessageId: latestMessage?.id },
    );
    if (isDraft) {
      setDraft('');
    }
    try {
      await call(askCoach, { text });
    } catch (error) {
      if (!isStoredFailure(error)) {
        setDraft(newerDraft =>
          isDraft ? `${text} ${newerDraft}`.trim() : newerDraft,
        );
        throw error;
      }
    } finally {
      await refetch();
      setSentQuestion(undefined);
    }
  });

  return {
    history,
    draft,
    setDraft,
    askQuestion: question.run,
    isAvailable: status.data?.isAvailable !== false,
    isWaiting: question.isPending || hasPendingQuestion,
    /** The question in flight, until `history` includes it. */
    unsavedQuestion:
      sentQuestion?.previousMessageId === latestMessage?.id
        ? sentQuestion?.text
        : undefined,
  };
}

export type CoachState = ReturnType<typeof useCoach>;
