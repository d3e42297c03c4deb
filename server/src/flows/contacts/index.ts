import * as operations from '@worksprig/core/contacts';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { moveContactIdentity } from './contactIdentities';
import { deleteContact, deleteSelectedContacts } from './deleteContacts';
import { mergeContacts } from './mergeContacts';

export const contactsFlow: ServerModule = {
  handlers: [
    defineHandler(operations.deleteContact, deleteContact),
    defineHandler(operations.deleteSelectedContacts, deleteSelectedContacts),
    defineHandler(operations.mergeContacts, mergeContacts),
  ],
  moveContactRecords: moveContactIdentity,
};
