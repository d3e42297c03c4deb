import * as operations from '@worksprig/core/campaigns';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { quoteCampaign } from './audience';
import { startBounceListener } from './bounces/bounceListener';
import { submitMailReport } from './bounces/receiveMailReport';
import {
  defineEventQuery,
  listCampaignTimeline,
  moveRecipientRecords,
} from './contactActivity';
import { checkDeliverability } from './deliverability/checkDeliverability';
import { previewCampaign, sendCampaignTest } from './previewCampaign';
import { getCampaign, listCampaigns } from './readCampaigns';
import { getCampaignReport, listCampaignRecipients } from './report';
import { startCampaignJob } from './sending/schedule';
import {
  cancelAllSends,
  resendCampaign,
  sendCampaign,
  stopCampaign,
  unscheduleCampaign,
} from './sending/sendCommands';
import { sendCampaignJob } from './sending/sendJob';
import { confirmClickJob } from './tracking/clicks';
import { registerTrackingPages } from './tracking/pages';
import {
  createCampaign,
  deleteCampaign,
  duplicateCampaign,
  updateCampaign,
} from './writeCampaigns';

export const campaignsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listCampaigns, listCampaigns),
    defineHandler(operations.getCampaign, getCampaign),
    defineHandler(operations.createCampaign, createCampaign),
    defineHandler(operations.updateCampaign, updateCampaign),
    defineHandler(operations.deleteCampaign, deleteCampaign),
    defineHandler(operations.duplicateCampaign, duplicateCampaign),
    defineHandler(operations.previewCampaign, previewCampaign),
    defineHandler(operations.quoteCampaign, quoteCampaign),
    defineHandler(operations.sendCampaignTest, sendCampaignTest),
    defineHandler(operations.sendCampaign, sendCampaign),
    defineHandler(operations.unscheduleCampaign, unscheduleCampaign),
    defineHandler(operations.stopCampaign, stopCampaign),
    defineHandler(operations.resendCampaign, resendCampaign),
    defineHandler(operations.getCampaignReport, getCampaignReport),
    defineHandler(operations.listCampaignRecipients, listCampaignRecipients),
    defineHandler(operations.checkDeliverability, checkDeliverability),
    defineHandler(operations.submitMailReport, submitMailReport, {
      managesTransactions: true,
    }),
  ],
  jobs: [startCampaignJob, sendCampaignJob, confirmClickJob],
  registerPages: registerTrackingPages,
  startListener: startBounceListener,
  contactIdQueries: {
    opened: defineEventQuery('opened'),
    clicked: defineEventQuery('clicked'),
  },
  listTimeline: listCampaignTimeline,
  moveContactRecords: moveRecipientRecords,
  closeWorkspace: cancelAllSends,
};
