export {
  buildBookingPageUrl,
  getBookingPage,
  listBookingPages,
} from './bookingPages';
export { cancelUpcomingBookings } from './changeBookings';
export { bookingModule } from './module';
export { listBookings } from './readBookings';
export { bookingPages, bookings } from './tables';
