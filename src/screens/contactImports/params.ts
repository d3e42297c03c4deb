export type ContactImportsParams = {
  NewContactImport: undefined;
};
