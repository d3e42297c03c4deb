import {
  createContact,
  deleteContact,
  getContactName,
  updateContact,
  type Contact,
  type ContactFields,
} from '@worksprig/core/contacts';
import { generateId } from '../../api/generateId';
import { useEditQueue } from '../useEditQueue';

/** Contact writes, which go through the offline queue. */
export function useContactEdits() {
  const { submit, getState, discardEdits } = useEditQueue();
  return {
    addContact(fields: ContactFields) {
      const id = generateId();
      return submit({
        operation: createContact,
        input: { ...fields, id },
        recordId: id,
        label: `Add ${getContactName(fields)}`,
      });
    },
    changeContact(contact: Contact, changes: Partial<ContactFields>) {
      const { id } = contact;
      return submit({
        operation: updateContact,
        input: { ...changes, id },
        recordId: id,
        label: `Edit ${getContactName(contact)}`,
      });
    },
    async removeContact(contact: Contact) {
      const { id } = contact;
      // A parked edit would block the deletion.
      if (
        getState().pendingEdits.some(
          edit => edit.recordId === id && edit.problem,
        )
      ) {
        await discardEdits(edit => edit.recordId === id);
      }
      return submit({
        operation: deleteContact,
        input: { id },
        recordId: id,
        label: `Delete ${getContactName(contact)}`,
      });
    },
  };
}
