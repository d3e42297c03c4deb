export { referralsModule } from './module';
