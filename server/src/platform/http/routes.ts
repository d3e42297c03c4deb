import { pipeline } from 'node:stream/promises';
import {
  fillPath,
  hasJsonBody,
  LIMITS,
  listPathParameters,
  type HttpMethod,
  type Operation,
} from '@worksprig/core/common';
import express, {
  type RequestHandler,
  type Response,
  type Router,
} from 'express';
import type { Context, RequestContext } from '../context';
import { assertAuthorized, executeHandler } from './execute';
import type { Download, Handler } from './handler';
import { readOperationInput } from './input';

/** Adds the actor and workspace that `operation.access` requires, or throws. */
export type Authenticate = (
  context: RequestContext,
  operation: Operation,
) => Promise<RequestContext>;

// Any content type is read as JSON: ignoring a mislabelled body would silently drop a PATCH.
const parseJsonBody = express.json({
  limit: LIMITS.jsonBytes,
  type: () => true,
});

export async function sendDownload(
  response: Response,
  download: Download,
): Promise<void> {
  response.attachment(download.fileName).type(download.contentType);
  if (download.size !== undefined) {
    response.set('Content-Length', String(download.size));
  }
  await pipeline(download.content, response);
}

function createRouteHandler(
  baseContext: Context,
  handler: Handler,
  authenticate: Authenticate,
): RequestHandler {
  const { operation } = handler;
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const context = await authenticate(
      { ...baseContext, http: { request, response } },
      operation,
    );
    assertAuthorized(context, operation);
    const input = readOperationInput(operation, request);
    const output = await executeHandler(
      context,
      handler,
      input,
      request.get('Idempotency-Key'),
    );
    if (operation.responseMediaType) {
      await sendDownload(response, output as Download);
    } else {
      response.json(output);
    }
  };
}

export function registerOperations(
  router: Router,
  context: Context,
  authenticate: Authenticate,
): void {
  // Literal paths go first, so that /contacts/export is not read as /contacts/{id}.
  const handlers = context.bindings.handlers.toSorted(
    (first, second) =>
      listPathParameters(first.operation).length -
      listPathParameters(second.operation).length,
  );
  for (const handler of handlers) {
    const { operation } = handler;
    const method = operation.method.toLowerCase() as Lowercase<HttpMethod>;
    router[method](
      fillPath(operation, name => `:${name}`),
      hasJsonBody(operation) ? [parseJsonBody] : [],
      createRouteHandler(context, handler, authenticate),
    );
  }
}
