import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadCampaignsScreen = async () =>
  (await import('./CampaignsScreen')).CampaignsScreen;

export const campaignsScreens: ScreensByDestination = {
  Campaigns: [
    defineScreen('Campaigns', 'campaigns', loadCampaignsScreen),
    defineScreen('CampaignDetail', RECORD_PATHS.campaign, loadCampaignsScreen),
    defineScreen(
      'NewCampaign',
      'campaigns/new',
      async () => (await import('./NewCampaignScreen')).NewCampaignScreen,
    ),
    defineScreen(
      'CampaignEditor',
      `${RECORD_PATHS.campaign}/edit`,
      async () => (await import('./CampaignEditorScreen')).CampaignEditorScreen,
    ),
    defineScreen(
      'CampaignPreview',
      `${RECORD_PATHS.campaign}/preview`,
      async () =>
        (await import('./CampaignPreviewScreen')).CampaignPreviewScreen,
    ),
    defineScreen(
      'CampaignRecipients',
      `${RECORD_PATHS.campaign}/people/:group`,
      async () =>
        (await import('./CampaignRecipientsScreen')).CampaignRecipientsScreen,
    ),
    defineScreen(
      'Deliverability',
      'deliverability',
      async () => (await import('./DeliverabilityScreen')).DeliverabilityScreen,
    ),
  ],
};
