import { STATUS_CODES } from 'node:http';
import type { FieldErrors, Problem } from '@worksprig/core/common';

/** An expected failure. `detail` is shown to the user as written. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(
    status: number,
    code: string,
    detail: string,
    extensions: object = {},
  ) {
    super(detail);
    this.problem = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? 'Error',
      status,
      code,
      detail,
      ...extensions,
    };
  }
}

export class UnauthorizedError extends ProblemError {
  constructor(detail = 'Sign in to continue.') {
    super(401, 'unauthorized', detail);
  }
}

export class ForbiddenError extends ProblemError {
  constructor(detail: string, code = 'forbidden') {
    super(403, code, detail);
  }
}

export class NotFoundError extends ProblemError {
  constructor(recordName: string) {
    super(
      404,
      'not_found',
      `This ${recordName} doesn’t exist, or has been deleted.`,
    );
  }
}

export class ConflictError extends ProblemError {
  constructor(code: string, detail: string, extensions?: object) {
    super(409, code, detail, extensions);
  }
}

export class TooLargeError extends ProblemError {
  constructor(detail: string) {
    super(413, 'too_large', detail);
  }
}

export class ValidationError extends ProblemError {
  constructor(errors: FieldErrors, code = 'invalid_input') {
    super(422, code, Object.values(errors)[0] ?? 'Check what you entered.', {
      errors,
    });
  }
}

export class RateLimitError extends ProblemError {
  constructor(
    detail: string,
    retryAfterSeconds: number,
    code = 'rate_limited',
  ) {
    super(429, code, detail, { retryAfterSeconds });
  }
}

/** A save carried a version other than the stored one. `current` is the stored record, as the API returns it. */
export class VersionConflictError extends ConflictError {
  constructor(recordName: string, current: object) {
    super(
      'version_conflict',
      `This ${recordName} was changed somewhere else while you were editing it.`,
      { current },
    );
  }
}
