export type ContactImportsParams = {
  NewContactImport: undefined;
  ContactImport: { id: string };
};
