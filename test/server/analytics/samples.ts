import { createSampleCampaign } from '../campaigns/samples';

export const operationSamples = {
  analytics_list_funnel_contacts: async owner => ({
    id: (await createSampleCampaign(owner)).id,
    stage: 'signed',
  }),
};
