export * from './deletion';
export * from './operations';
export * from './schemas';
