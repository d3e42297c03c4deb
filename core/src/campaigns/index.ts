export * from './mergeTags';
export * from './operations';
export * from './reportOperations';
export * from './rules';
export * from './schemas';
export * from './starterLayouts';
