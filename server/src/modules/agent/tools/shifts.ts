import { getUserName } from '@worksprig/core/accounts';
import { formatCount } from '@worksprig/core/common';
import {
  copyPreviousWeek,
  createShift,
  createShifts,
  deleteShift,
  getShift,
  listShifts,
  updateShift,
  type NewShift,
} from '@worksprig/core/rota';
import type { MemberContext } from '../../../platform/context';
import { ConflictError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { listWeekCopies } from '../../rota';
import { getMember } from '../../workspaces';
import { defineCreationUndo } from './undoCreation';
import {
  compareFields,
  defineWriteTool,
  pickFields,
  type Proposal,
} from './writeTool';

const SHIFT_FIELDS = ['rotaName', 'memberId', 'start', 'end'];
const undoShiftCreation = defineCreationUndo(getShift, deleteShift);

async function proposeShifts(
  context: MemberContext,
  shifts: NewShift[],
): Promise<Proposal> {
  for (const memberId of new Set(shifts.map(shift => shift.memberId))) {
    await getMember(context, memberId);
  }
  const causesMail = shifts.some(
    shift => shift.memberId !== context.actor.userId,
  );
  return {
    title: `Assign ${formatCount(shifts.length, 'shift')}`,
    after: { shifts },
    notes: [
      causesMail && 'Members are emailed, and asked to accept their shifts.',
    ],
    canAutoApprove: !causesMail,
    canUndo: !causesMail,
  };
}

export const SHIFT_TOOLS = [
  defineWriteTool(createShift, {
    propose: async (context, shift) => ({
      ...(await proposeShifts(context, [shift])),
      title: `Assign a shift to ${getUserName(await getMember(context, shift.memberId))}`,
      after: shift,
    }),
    undo: undoShiftCreation,
  }),

  defineWriteTool(createShifts, {
    propose: (context, { shifts }) => proposeShifts(context, shifts),
    undo: undoShiftCreation,
  }),

  defineWriteTool(copyPreviousWeek, {
    async propose(context, input) {
      const copies = await listWeekCopies(context, input);
      if (copies.length === 0) {
        throw new ConflictError(
          'nothing_to_copy',
          'The week before has no shifts left to copy.',
        );
      }
      return proposeShifts(context, copies);
    },
    undo: undoShiftCreation,
  }),

  defineWriteTool(updateShift, {
    async propose(context, { id, ...changes }) {
      const shift = await runOperation(context, getShift, { id });
      return {
        title: `Change a shift on “${shift.rotaName}”`,
        target: { type: 'shift', id, name: shift.rotaName },
        // The unchanged fields tell the approver which shift this is.
        ...compareFields(shift, {
          ...pickFields(shift, SHIFT_FIELDS),
          ...changes,
        }),
        notes: [
          'After a new time or member, the member is asked to accept again.',
        ],
      };
    },
  }),

  defineWriteTool(deleteShift, {
    async propose(context, { id }) {
      const shift = await runOperation(context, getShift, { id });
      return {
        title: `Delete a shift on “${shift.rotaName}”`,
        target: { type: 'shift', id, name: shift.rotaName },
        before: pickFields(shift, SHIFT_FIELDS),
        notes: ['Its member is told.'],
      };
    },
    listOperation: listShifts,
  }),
];
