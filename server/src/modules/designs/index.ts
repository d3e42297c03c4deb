export { designsModule } from './module';
export { getDesign, listDesigns } from './readDesigns';
export { designs, savedColors } from './tables';
