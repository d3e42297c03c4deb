import {
  createDesignFromTemplate,
  deleteDesign,
  getDesign,
} from '@worksprig/core/designs';
import { defineCreationUndo } from './undoCreation';
import { defineWriteTool } from './writeTool';

export const DESIGN_TOOLS = [
  defineWriteTool(createDesignFromTemplate, {
    propose: async (_context, input) => ({
      title: `Create the design “${input.title ?? input.headline}”`,
      after: input,
      canAutoApprove: true,
    }),
    undo: defineCreationUndo(getDesign, deleteDesign),
  }),
];
