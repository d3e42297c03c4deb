export type PressKitsParams = {
  PressKits: { id?: string } | undefined;
};
