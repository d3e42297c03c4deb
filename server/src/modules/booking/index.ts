export { bookingModule } from './module';
