export type DesignsParams = {
  Designs: undefined;
  NewDesign: undefined;
  DesignEditor: { id: string };
};
