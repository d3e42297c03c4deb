export { pressKitsModule } from './module';
export { getPressKit, listPressKits } from './pressKits';
export { pressKits } from './tables';
