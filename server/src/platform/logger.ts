import pino, { type DestinationStream, type Logger } from 'pino';

/** Omits the message: driver and SMTP messages quote query parameters and addresses. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint, responseCode } = error as Error &
    Record<string, unknown>;
  const stack = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: stack.match(/(?<=^\s+at ).*/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  level = 'info',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
