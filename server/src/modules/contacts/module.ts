import * as operations from '@worksprig/core/contacts';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import {
  countContacts,
  getContact,
  listContacts,
  listContactTags,
} from './readContacts';
import {
  countSegment,
  createSegment,
  deleteSegment,
  getSegment,
  listSegments,
  updateSegment,
} from './segments';
import { tagContacts } from './tagContacts';
import { listConsentTimeline } from './timeline';
import { createContact, deleteContact, updateContact } from './writeContacts';

export const contactsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listContacts, listContacts),
    defineHandler(operations.countContacts, countContacts),
    defineHandler(operations.listContactTags, listContactTags),
    defineHandler(operations.getContact, getContact),
    defineHandler(operations.createContact, createContact),
    defineHandler(operations.updateContact, updateContact),
    defineHandler(operations.deleteContact, deleteContact),
    defineHandler(operations.tagContacts, tagContacts),
    defineHandler(operations.listSegments, listSegments),
    defineHandler(operations.getSegment, getSegment),
    defineHandler(operations.createSegment, createSegment),
    defineHandler(operations.updateSegment, updateSegment),
    defineHandler(operations.deleteSegment, deleteSegment),
    defineHandler(operations.countSegment, countSegment),
  ],
  listTimeline: listConsentTimeline,
};
