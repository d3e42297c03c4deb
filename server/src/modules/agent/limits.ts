import { DAY_MS, MINUTE_MS } from '../../platform/time/clock';

export const RUN_TIMEOUT_MS = 10 * MINUTE_MS;
export const APPROVAL_TIMEOUT_MS = DAY_MS;
export const MAX_STEP_COUNT = 20;
export const MAX_RUN_CREDITS = 60;
export const MAX_REPAIR_COUNT = 2;
export const MAX_ANSWER_TOKENS = 2000;
/** For messages and tools. The rest of a request fits in what remains of 12,000 bytes. */
export const MAX_PROMPT_BYTES = 11_600;
/** The hold for the largest prompt with the longest answer. */
export const MAX_CALL_CREDITS = 6;

export const FAILURE_DETAILS = {
  run_timeout: 'The agent stopped because the task took more than 10 minutes.',
  approval_expired:
    'The agent stopped because nobody answered within 24 hours.',
  step_limit: `The agent stopped at its limit of ${MAX_STEP_COUNT} steps. Give it the rest as a smaller task.`,
  credit_limit: `The agent stopped to stay within ${MAX_RUN_CREDITS} credits. Give it the rest as a smaller task.`,
  prompt_limit:
    'This is too much for the agent at once. Give it a smaller task.',
  invalid_tool_call:
    'The agent couldn’t work out a valid next step, so it stopped. Try saying it another way.',
  internal_error: 'Something went wrong on our side. Please try again.',
};

export function buildFailure(code: keyof typeof FAILURE_DETAILS) {
  return { code, detail: FAILURE_DETAILS[code] };
}
