export { focusModule } from './module';
