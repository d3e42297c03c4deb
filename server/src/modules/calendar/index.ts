export { calendarModule } from './module';
