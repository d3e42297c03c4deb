export * from './blockDefinition';
export * from './BlockEditor';
export * from './contentBlockDefinitions';
export * from './TextInserterContext';
export * from './InsertableTextField';
export * from './RichText';
export * from './RichTextField';
