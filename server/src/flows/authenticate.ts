import { idSchema, type Operation } from '@worksprig/core/common';
import { findSessionActor } from '../modules/accounts';
import {
  authenticateApiKey,
  createMemberContext,
  isApiKeySecret,
  listWorkspaces,
} from '../modules/workspaces';
import {
  requireHttp,
  type MemberContext,
  type RequestContext,
  type UserContext,
} from '../platform/context';
import { requireRow } from '../platform/database/queries';
import {
  NotFoundError,
  UnauthorizedError,
  ValidationError,
} from '../platform/errors';
import type { Authenticate } from '../platform/http/routes';

async function resolveWorkspaceId(
  context: UserContext,
  operation: Operation,
): Promise<string> {
  const { request } = requireHttp(context);
  const requestedId = operation.path.startsWith('/workspaces/{id}')
    ? request.params.id
    : request.get('X-Workspace-Id');
  if (requestedId) {
    const { data: workspaceId } = idSchema.safeParse(requestedId);
    if (!workspaceId) {
      throw new NotFoundError('workspace');
    }
    return workspaceId;
  }
  const { items, nextCursor } = await listWorkspaces(context, { limit: 1 });
  if (nextCursor) {
    throw new ValidationError({
      'X-Workspace-Id':
        'You belong to several workspaces. Name one in the X-Workspace-Id header.',
    });
  }
  return requireRow(items, 'workspace').id;
}

/** A request that names another workspace is refused, so that it cannot write to the key's own by mistake. */
async function createKeyContext(
  context: RequestContext,
  secret: string,
): Promise<MemberContext> {
  const keyContext = await authenticateApiKey(context, secret);
  const requestedId = requireHttp(context).request.get('X-Workspace-Id');
  if (requestedId && requestedId.toLowerCase() !== keyContext.workspace.id) {
    throw new NotFoundError('workspace');
  }
  return keyContext;
}

export const authenticate: Authenticate = async (context, operation) => {
  if (operation.access === 'public') {
    return context;
  }
  const [, bearerToken = ''] =
    /^Bearer (\S+)$/i.exec(
      requireHttp(context).request.get('Authorization') ?? '',
    ) ?? [];
  if (isApiKeySecret(bearerToken)) {
    return createKeyContext(context, bearerToken);
  }
  const actor = await findSessionActor(context, bearerToken);
  if (!actor) {
    throw new UnauthorizedError();
  }
  const userContext = { ...context, actor };
  return operation.access === 'user'
    ? userContext
    : createMemberContext(
        userContext,
        await resolveWorkspaceId(userContext, operation),
      );
};
