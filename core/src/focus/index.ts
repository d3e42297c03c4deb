export * from './coach';
export * from './habits';
export * from './sessionOperations';
export * from './sessions';
export * from './streaks';
export * from './timer';
