import type { Readable } from 'node:stream';
import type { Operation, ParsedInput } from '@worksprig/core/common';
import type * as z from 'zod';
import type { ContextFor, RequestContext } from '../context';

/** The result of an operation that sets `responseMediaType`. */
export interface Download {
  fileName: string;
  contentType: string;
  size?: number;
  content: Readable | AsyncIterable<Uint8Array | string>;
}

interface HandlerOptions {
  /** The handler commits its own short transactions, as it must around SMTP, a model call or a stream. */
  managesTransactions?: boolean;
  /** The handler deals with a repeated `Idempotency-Key` itself, and no output is stored. */
  managesIdempotency?: boolean;
}

export interface Handler extends HandlerOptions {
  operation: Operation;
  run(
    context: RequestContext,
    input: Record<string, unknown>,
  ): Promise<unknown>;
}

export type HandlerFunction<O extends Operation> = (
  context: ContextFor<O['access']>,
  input: ParsedInput<O>,
) => Promise<z.input<O['output']>>;

export function defineHandler<O extends Operation>(
  operation: O,
  run: NoInfer<HandlerFunction<O>>,
  options: HandlerOptions = {},
): Handler {
  // Callers authorize for `operation.access` and parse `operation.input` before `run`.
  return { operation, run: run as Handler['run'], ...options };
}
