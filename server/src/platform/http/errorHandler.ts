import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { findDatabaseError } from '../database/queries';
import { isTransientError } from '../database/transientErrors';
import {
  ConflictError,
  NotFoundError,
  ProblemError,
  TooLargeError,
  ValidationError,
} from '../errors';
import { sendMessagePage } from '../pages/sendPage';

function convertSqlState(sqlState: string): ProblemError | undefined {
  if (sqlState === '23505') {
    return new ConflictError('already_exists', 'This already exists.');
  }
  if (sqlState === '23503') {
    return new NotFoundError('linked record');
  }
  if (sqlState.startsWith('22')) {
    return new ValidationError({
      input: 'One of the values is out of range or malformed.',
    });
  }
  return undefined;
}

/** Returns undefined for an unexpected error, which is a defect. */
export function convertToProblemError(
  error: unknown,
): ProblemError | undefined {
  if (error instanceof ProblemError) {
    return error;
  }
  // Express and its body parsers set `status` on errors that the client caused.
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new TooLargeError('This request is too large. The limit is 2 MB.');
  }
  if (status < 500) {
    return new ProblemError(
      status,
      'malformed_request',
      'The request could not be read. Check its address and body.',
    );
  }
  if (isTransientError(error)) {
    return new ProblemError(
      503,
      'unavailable',
      'Worksprig is busy for a moment. Please try again.',
    );
  }
  const sqlState = findDatabaseError(error)?.code;
  return sqlState ? convertSqlState(sqlState) : undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { problem } =
      convertToProblemError(error) ??
      new ProblemError(
        500,
        'internal_error',
        'Something went wrong on our side. Please try again.',
      );
    if (problem.status >= 500 && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      // The route pattern is logged because the URL can hold tokens.
      logger.error(
        { error, method: request.method, route: request.route?.path },
        'Request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(problem.status).set('Cache-Control', 'no-store');
    response.removeHeader('Content-Disposition');
    if (problem.retryAfterSeconds) {
      response.set('Retry-After', String(problem.retryAfterSeconds));
    }
    if (request.accepts(['json', 'html']) === 'html') {
      sendMessagePage(response, {
        title: problem.status === 404 ? 'Page not found' : 'That didn’t work',
        message: problem.detail,
      });
    } else {
      response.type('application/problem+json').json(problem);
    }
  };
}
