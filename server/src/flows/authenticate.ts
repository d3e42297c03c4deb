import { idSchema, type Operation } from '@worksprig/core/common';
import { findSessionActor } from '../modules/accounts';
import { createMemberContext, listWorkspaces } from '../modules/workspaces';
import { requireHttp, type UserContext } from '../platform/context';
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

export const authenticate: Authenticate = async (context, operation) => {
  if (operation.access === 'public') {
    return context;
  }
  const [, bearerToken = ''] =
    /^Bearer (\S+)$/i.exec(
      requireHttp(context).request.get('Authorization') ?? '',
    ) ?? [];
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
