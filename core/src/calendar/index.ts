export * from './operations';
export * from './overlapLayout';
export * from './schemas';
export * from './timeRange';
