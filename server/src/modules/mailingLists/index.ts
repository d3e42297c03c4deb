export { startDoubleOptIn } from './doubleOptIn';
export { getMailingList, listMailingLists } from './mailingLists';
export { mailingListsModule } from './module';
export { mailingLists, optInRequests, type MailingListRow } from './tables';
