export * from './errors';
export * from './httpClient';
export * from './request';
export * from './retry';
