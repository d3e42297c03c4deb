export type PressKitsParams = {
  PressKits: { id?: string } | undefined;
  PressKitDetail: { id: string };
  PressKitForm: { id?: string } | undefined;
};
