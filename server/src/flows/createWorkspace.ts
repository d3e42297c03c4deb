import * as operations from '@worksprig/core/workspaces';
import { grantCredits } from '../modules/credits';
import {
  createWorkspace,
  createWorkspaceContext,
  getWorkspace,
} from '../modules/workspaces';
import { defineHandler } from '../platform/http/handler';

export const createWorkspaceHandler = defineHandler(
  operations.createWorkspace,
  async (context, input) => {
    const id = await createWorkspace(context, input);
    if (context.startingCredits > 0) {
      await grantCredits(
        await createWorkspaceContext(context, id),
        context.startingCredits,
      );
    }
    return getWorkspace(context, { id });
  },
);
