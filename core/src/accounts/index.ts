export * from './devices';
export * from './operations';
export * from './passkeyOperations';
export * from './passkeySchemas';
export * from './schemas';
