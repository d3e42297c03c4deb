import {
  createPressKit,
  deletePressKit,
  getPressKit,
  updatePressKit,
} from '@worksprig/core/pressKits';
import { runOperation } from '../../../platform/http/execute';
import { defineCreationUndo } from './undoCreation';
import { compareFields, defineWriteTool } from './writeTool';

export const PRESS_KIT_TOOLS = [
  defineWriteTool(createPressKit, {
    async propose(_context, input) {
      const isPublic = input.isPublic !== false;
      return {
        title: `${isPublic ? 'Publish' : 'Create'} the press kit “${input.title}”`,
        after: { ...input, isPublic },
        notes: [isPublic && 'Anyone with its link can open it at once.'],
        canUndo: !isPublic,
      };
    },
    undo: defineCreationUndo(getPressKit, deletePressKit),
    formDefaults: { bio: '', logos: [], assets: [], links: [] },
  }),

  defineWriteTool(updatePressKit, {
    async propose(context, { id, ...changes }) {
      const kit = await runOperation(context, getPressKit, { id });
      return {
        title: `Change the press kit “${kit.title}”`,
        target: { type: 'pressKit', id, name: kit.title },
        ...compareFields(kit, changes),
        notes: [
          (kit.isPublic || changes.isPublic === true) &&
            'The public page changes at once.',
        ],
        version: kit,
      };
    },
  }),
];
