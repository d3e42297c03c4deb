export type CampaignsParams = {
  Campaigns: { id?: string } | undefined;
  /** `imageFileId` starts the campaign with that image, such as an exported design. */
  NewCampaign: { imageFileId?: string } | undefined;
};
