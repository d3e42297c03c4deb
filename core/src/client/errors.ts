import type { Problem } from '../common';

const RETRYABLE_STATUSES = [429, 502, 503, 504];

/** The server responded with a problem document. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
    this.name = 'ApiError';
  }
}

/** No response from our server: no network, a timeout, a gateway error or a captive portal. */
export class NetworkError extends Error {
  constructor(
    message = 'Worksprig can’t be reached. Check your connection and try again.',
  ) {
    super(message);
    this.name = 'NetworkError';
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.problem.status === status;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    RETRYABLE_STATUSES.some(status => hasStatus(error, status))
  );
}

export function getErrorMessage(error: unknown): string {
  const isUserFacing =
    error instanceof ApiError || error instanceof NetworkError;
  return isUserFacing
    ? error.message
    : 'Something went wrong. Please try again.';
}
