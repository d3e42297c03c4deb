export * from './formatting';
export * from './limits';
export * from './operation';
export * from './problem';
export * from './recordLinks';
export * from './schemas';
export * from './searchText';
export * from './validation';
