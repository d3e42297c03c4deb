export type DesignsParams = {
  Designs: undefined;
};
