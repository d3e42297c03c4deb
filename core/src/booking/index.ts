export * from './bookingSchemas';
export * from './display';
export * from './operations';
export * from './pageSchemas';
