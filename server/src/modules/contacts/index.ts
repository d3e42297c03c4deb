export { buildAddressHash, lockAddresses } from './addressRecords';
export {
  confirmOptIn,
  IS_MAILABLE,
  recordBounce,
  unsubscribeAddress,
} from './consent';
export { EXPORT_COLUMN_NAMES, exportContacts } from './exportContacts';
export { contactsModule } from './module';
export { getContact, listContacts, listCustomFieldNames } from './readContacts';
export { listFollowUps } from './readFollowUps';
export { buildSegmentCondition } from './segmentConditions';
export { countSegment, getSegment } from './segments';
export { buildSelectionCondition } from './selection';
export {
  addressRecords,
  consentEvents,
  contacts,
  followUps,
  segments,
  type ContactRow,
} from './tables';
export { tagContacts } from './tagContacts';
export { findOrCreateContact, updateContact } from './writeContacts';
export { createFollowUp } from './writeFollowUps';
