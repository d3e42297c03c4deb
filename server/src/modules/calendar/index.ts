export { addEventContacts, removeEventContact } from './attendees';
export { listBusyTimes, type BusyTime } from './busyTimes';
export {
  deleteEventRow,
  insertEventRow,
  lockCalendar,
  saveEventRow,
} from './eventRows';
export {
  getFeedByToken,
  listEventFeedEntries,
  renderCalendarFile,
} from './feed';
export { calendarModule } from './module';
export { resolveRangeFilter } from './ranges';
export {
  getEvent,
  getEventRow,
  listEvents,
  listTodayEvents,
} from './readEvents';
export {
  calendarFeeds,
  eventContacts,
  eventMembers,
  events,
  type EventRow,
} from './tables';
