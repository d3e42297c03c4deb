export * from './encodings';
export * from './mapping';
export * from './operations';
export * from './schemas';
