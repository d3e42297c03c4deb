export * from './display';
export * from './fieldLayout';
export * from './operations';
export * from './rules';
export * from './schemas';
export * from './signingOperations';
export * from './strokes';
export * from './templateOperations';
