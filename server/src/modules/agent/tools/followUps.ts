import {
  createFollowUp,
  deleteFollowUp,
  getContact,
  getContactName,
  getFollowUp,
  listFollowUps,
  updateFollowUp,
} from '@worksprig/core/contacts';
import { runOperation } from '../../../platform/http/execute';
import { getMember } from '../../workspaces';
import { defineCreationUndo } from './undoCreation';
import { compareFields, defineWriteTool, pickFields } from './writeTool';

const REMINDER_NOTE = 'Its assignee is emailed when it falls due.';

export const FOLLOW_UP_TOOLS = [
  defineWriteTool(createFollowUp, {
    async propose(context, { contactId, ...fields }) {
      const name = getContactName(
        await runOperation(context, getContact, { id: contactId }),
      );
      const assignee = await getMember(
        context,
        fields.assigneeId ?? context.actor.userId,
      );
      return {
        title: `Add a follow-up for ${name}`,
        target: { type: 'contact', id: contactId, name },
        after: { ...fields, assigneeId: assignee.id },
        notes: [REMINDER_NOTE],
      };
    },
    undo: defineCreationUndo(getFollowUp, deleteFollowUp),
    formDefaults: { note: '' },
  }),

  defineWriteTool(updateFollowUp, {
    async propose(context, { id, ...changes }) {
      const followUp = await runOperation(context, getFollowUp, { id });
      const causesMail =
        Boolean(changes.dueAt || changes.assigneeId) || changes.done === false;
      return {
        title: `Change the follow-up for ${followUp.contactName}`,
        target: { type: 'followUp', id, name: followUp.contactName },
        ...compareFields(followUp, changes),
        notes: [causesMail && REMINDER_NOTE],
        canAutoApprove: !causesMail,
      };
    },
  }),

  defineWriteTool(deleteFollowUp, {
    async propose(context, { id }) {
      const followUp = await runOperation(context, getFollowUp, { id });
      return {
        title: `Delete the follow-up for ${followUp.contactName}`,
        target: { type: 'followUp', id, name: followUp.contactName },
        before: pickFields(followUp, ['dueAt', 'assigneeId', 'note']),
      };
    },
    listOperation: listFollowUps,
  }),
];
