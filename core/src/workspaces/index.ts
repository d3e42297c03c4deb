export * from './apiKeys';
export * from './invitations';
export * from './links';
export * from './memberOperations';
export * from './operations';
export * from './schemas';
