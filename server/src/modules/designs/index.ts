export { designsModule } from './module';
