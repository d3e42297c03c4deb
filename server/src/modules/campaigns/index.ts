export { quoteCampaign, resolveAudience } from './audience';
export { checkDeliverability } from './deliverability/checkDeliverability';
export { campaignsModule } from './module';
export { previewCampaign } from './previewCampaign';
export { getCampaign, listCampaigns } from './readCampaigns';
export { recordFirstEvent } from './recipientEvents';
export { getCampaignReport } from './report';
export {
  campaignClicks,
  campaignHourlyOpens,
  campaignLinks,
  campaignRecipients,
  campaigns,
} from './tables';
