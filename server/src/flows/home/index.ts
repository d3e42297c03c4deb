import * as operations from '@worksprig/core/home';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { getHome } from './getHome';

export const homeFlow: ServerModule = {
  handlers: [defineHandler(operations.getHome, getHome)],
};
