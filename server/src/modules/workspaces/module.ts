import * as operations from '@worksprig/core/workspaces';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { listMembers } from './members';
import { listTimeZones } from './timeZones';
import { getWorkspace, listWorkspaces, updateWorkspace } from './workspaces';

export const workspacesModule: ServerModule = {
  handlers: [
    defineHandler(operations.listWorkspaces, listWorkspaces),
    defineHandler(operations.getWorkspace, getWorkspace),
    defineHandler(operations.updateWorkspace, updateWorkspace),
    defineHandler(operations.listMembers, listMembers),
    defineHandler(operations.listTimeZones, listTimeZones),
  ],
};
