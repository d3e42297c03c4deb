import * as operations from '@worksprig/core/pressKits';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { erasePressContacts } from './erasure';
import {
  createPressKit,
  deletePressKit,
  getPressKit,
  listPressKits,
  updatePressKit,
} from './pressKits';
import { registerPressRoutes } from './pressRoutes';

export const pressKitsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listPressKits, listPressKits),
    defineHandler(operations.getPressKit, getPressKit),
    defineHandler(operations.createPressKit, createPressKit),
    defineHandler(operations.updatePressKit, updatePressKit),
    defineHandler(operations.deletePressKit, deletePressKit),
  ],
  registerPages: registerPressRoutes,
  eraseMentions: erasePressContacts,
};
