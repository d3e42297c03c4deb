export * from './approvals';
export * from './argumentFields';
export * from './operations';
export * from './schemas';
export * from './stepOperations';
export * from './suggestedTasks';
