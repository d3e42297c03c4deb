export { listContactImports } from './importRecords';
export { contactImportsModule } from './module';
export { contactImports, skippedImportRows } from './tables';
