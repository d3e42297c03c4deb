import type { RecipientGroup } from '@worksprig/core/campaigns';

export type CampaignsParams = {
  Campaigns: { id?: string } | undefined;
  CampaignDetail: { id: string };
  /** `imageFileId` starts the campaign with that image, such as an exported design. */
  NewCampaign: { imageFileId?: string } | undefined;
  CampaignEditor: { id: string };
  CampaignPreview: { id: string };
  CampaignRecipients: { id: string; group: RecipientGroup };
  Deliverability: undefined;
};
