export * from './contactSchemas';
export * from './display';
export * from './operations';
export * from './segmentOperations';
export * from './segmentSchemas';
export * from './timeline';
