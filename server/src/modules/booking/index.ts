export {
  buildBookingPageUrl,
  getBookingPage,
  listBookingPages,
} from './bookingPages';
export { bookingModule } from './module';
export { listBookings } from './readBookings';
export { bookingPages, bookings } from './tables';
