export { mailingListsModule } from './module';
