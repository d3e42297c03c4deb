export { agreementsModule } from './module';
