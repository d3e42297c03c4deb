export * from './richText';
export * from './schemas';
export * from './textEditing';
export * from './siteBlocks';
