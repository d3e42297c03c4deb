export * from './operations';
export * from './rules';
export * from './schemas';
