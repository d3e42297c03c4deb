import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/contacts';
import {
  contactFieldsSchema,
  mergeContactFields,
} from '@worksprig/core/contacts';
import { lockCalendar } from '../../modules/calendar';
import {
  getContact,
  lockAddresses,
  updateContact,
  type ContactRow,
} from '../../modules/contacts';
import type { WorkspaceContext } from '../../platform/context';
import { ValidationError } from '../../platform/errors';
import { deleteContact } from './deleteContacts';

const combinedFieldsSchema = contactFieldsSchema.pick({
  notes: true,
  tags: true,
});

export async function mergeContacts(
  context: WorkspaceContext,
  { id, duplicateId }: ParsedInput<typeof operations.mergeContacts>,
): Promise<ContactRow> {
  // `deleteContact` needs both locks, in this order.
  await lockCalendar(context);
  await lockAddresses(context);
  const fields = mergeContactFields(
    await getContact(context, { id }),
    await getContact(context, { id: duplicateId }),
  );
  if (!combinedFieldsSchema.safeParse(fields).success) {
    throw new ValidationError({
      duplicateId:
        'Together these contacts have too many notes or tags. Remove some first.',
    });
  }
  for (const serverModule of context.bindings.modules) {
    await serverModule.moveContactRecords?.(context, duplicateId, id);
  }
  await deleteContact(context, { id: duplicateId });
  return updateContact(context, { id, ...fields });
}
