import * as operations from '@worksprig/core/designs';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { exportDesign } from './exportDesign';
import { getDesign, listDesigns } from './readDesigns';
import {
  createSavedColor,
  deleteSavedColor,
  listSavedColors,
} from './savedColors';
import {
  createDesign,
  createDesignFromTemplate,
  deleteDesign,
  updateDesign,
} from './writeDesigns';

export const designsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listDesigns, listDesigns),
    defineHandler(operations.getDesign, getDesign),
    defineHandler(operations.createDesign, createDesign),
    defineHandler(
      operations.createDesignFromTemplate,
      createDesignFromTemplate,
    ),
    defineHandler(operations.updateDesign, updateDesign),
    defineHandler(operations.deleteDesign, deleteDesign),
    defineHandler(operations.exportDesign, exportDesign, {
      managesTransactions: true,
    }),
    defineHandler(operations.listSavedColors, listSavedColors),
    defineHandler(operations.createSavedColor, createSavedColor),
    defineHandler(operations.deleteSavedColor, deleteSavedColor),
  ],
};
