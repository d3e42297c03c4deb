export * from './fonts';

export const QUEUEABLE_DESIGN_OPERATIONS = [];
