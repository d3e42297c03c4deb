export { contactImportsModule } from './module';
