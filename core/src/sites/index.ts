export * from './operations';
export * from './publishingOperations';
export * from './rules';
export * from './schemas';
export * from './starterSite';
export * from './themes';
