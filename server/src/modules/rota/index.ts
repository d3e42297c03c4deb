export { rotaModule } from './module';
