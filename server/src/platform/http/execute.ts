import type {
  Operation,
  OperationInput,
  OperationOutput,
} from '@worksprig/core/common';
import {
  runInTransaction,
  type ContextFor,
  type MemberContext,
  type RequestContext,
} from '../context';
import { ForbiddenError } from '../errors';
import type { Handler } from './handler';
import { runIdempotently } from './idempotency';
import { parseInput } from './input';

type CallerContext = RequestContext &
  Partial<Pick<MemberContext, 'actor' | 'workspace'>>;

export function assertAuthorized(
  { actor }: CallerContext,
  operation: Operation,
): void {
  if (actor && !operation.callers.includes(actor.caller)) {
    throw new ForbiddenError(
      'This can only be done by a person signed in to the app.',
    );
  }
  if (operation.access === 'owner' && actor?.role !== 'owner') {
    throw new ForbiddenError('Only the owner of the workspace can do this.');
  }
}

/** Runs an authorized handler on parsed input. A write is one transaction unless it manages its own. */
export function executeHandler(
  context: CallerContext,
  handler: Handler,
  input: Record<string, unknown>,
  idempotencyKey?: string,
): Promise<unknown> {
  const { operation } = handler;
  // Parsing drops every field that the output schema does not name.
  const execute = async (executionContext: RequestContext) =>
    operation.output.parse(await handler.run(executionContext, input));

  if (operation.effect === 'read') {
    return execute(context);
  }
  if (idempotencyKey && !handler.managesIdempotency) {
    const { actor, workspace } = context;
    const callerId =
      actor?.caller === 'key' ? actor.credentialId : actor?.userId;
    const scopedKey = [
      'idempotency',
      callerId,
      workspace?.id,
      operation.name,
      idempotencyKey,
    ].join(':');
    return runIdempotently(context, { handler, scopedKey, input }, execute);
  }
  return handler.managesTransactions
    ? execute(context)
    : runInTransaction(context, execute);
}

/** Runs an operation without HTTP, under the same access checks and validation as its route. */
export async function runOperation<O extends Operation>(
  context: ContextFor<O['access']>,
  operation: O,
  input: OperationInput<O>,
): Promise<OperationOutput<O>> {
  const handler = context.bindings.handlers.find(
    candidate => candidate.operation.name === operation.name,
  );
  if (!handler) {
    throw new Error(`No handler is registered for operation ${operation.name}`);
  }
  const callerContext: RequestContext = context;
  assertAuthorized(callerContext, operation);
  return (await executeHandler(
    callerContext,
    handler,
    parseInput(operation.input, input),
  )) as OperationOutput<O>;
}
