import * as operations from '@worksprig/core/contacts';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { deleteSelectedContacts } from './deleteSelectedContacts';
import { mergeContacts } from './mergeContacts';

export const contactsFlow: ServerModule = {
  handlers: [
    defineHandler(operations.deleteSelectedContacts, deleteSelectedContacts),
    defineHandler(operations.mergeContacts, mergeContacts),
  ],
};
