export { buildAddressHash, lockAddresses } from './addressRecords';
export {
  confirmOptIn,
  IS_MAILABLE,
  recordBounce,
  unsubscribeAddress,
} from './consent';
export { contactsModule } from './module';
export { getContact, listContacts } from './readContacts';
export { buildSegmentCondition } from './segmentConditions';
export { countSegment, getSegment } from './segments';
export { buildSelectionCondition } from './selection';
export {
  addressRecords,
  consentEvents,
  contacts,
  segments,
  type ContactRow,
} from './tables';
export { tagContacts } from './tagContacts';
export { findOrCreateContact } from './writeContacts';
