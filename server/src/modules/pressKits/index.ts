export { pressKitsModule } from './module';
