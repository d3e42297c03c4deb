import * as operations from '@worksprig/core/contacts';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { exportContacts } from './exportContacts';
import { notifyFollowUpJob } from './followUpNotifications';
import { moveContactRecords } from './moveContactRecords';
import {
  countContacts,
  getContact,
  listContacts,
  listContactTags,
  listCustomFields,
} from './readContacts';
import { getFollowUp, listFollowUps } from './readFollowUps';
import {
  countSegment,
  createSegment,
  deleteSegment,
  getSegment,
  listSegments,
  updateSegment,
} from './segments';
import { tagContacts } from './tagContacts';
import { listConsentHistory, listConsentTimeline } from './timeline';
import { createContact, updateContact } from './writeContacts';
import {
  createFollowUp,
  deleteFollowUp,
  reassignFollowUps,
  updateFollowUp,
} from './writeFollowUps';

export const contactsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listContacts, listContacts),
    defineHandler(operations.countContacts, countContacts),
    defineHandler(operations.listContactTags, listContactTags),
    defineHandler(operations.listCustomFields, listCustomFields),
    defineHandler(operations.exportContacts, exportContacts),
    defineHandler(operations.getContact, getContact),
    defineHandler(operations.listConsentHistory, listConsentHistory),
    defineHandler(operations.createContact, createContact),
    defineHandler(operations.updateContact, updateContact),
    defineHandler(operations.tagContacts, tagContacts),
    defineHandler(operations.listSegments, listSegments),
    defineHandler(operations.getSegment, getSegment),
    defineHandler(operations.createSegment, createSegment),
    defineHandler(operations.updateSegment, updateSegment),
    defineHandler(operations.deleteSegment, deleteSegment),
    defineHandler(operations.countSegment, countSegment),
    defineHandler(operations.listFollowUps, listFollowUps),
    defineHandler(operations.getFollowUp, getFollowUp),
    defineHandler(operations.createFollowUp, createFollowUp),
    defineHandler(operations.updateFollowUp, updateFollowUp),
    defineHandler(operations.deleteFollowUp, deleteFollowUp),
  ],
  jobs: [notifyFollowUpJob],
  moveContactRecords,
  reassignMemberRecords: reassignFollowUps,
  listTimeline: listConsentTimeline,
};
