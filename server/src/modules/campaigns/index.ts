export { campaignsModule } from './module';
