export { sitesModule } from './module';
