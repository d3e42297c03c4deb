import * as operations from '@worksprig/core/analytics';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { addDays, getLocalDate } from '../../platform/time/zones';
import { listCampaignFunnels, listFunnelContacts } from './funnel';
import { getMetrics } from './metrics';

const analyticsHandler = defineHandler(
  operations.getAnalytics,
  async (context, input) => {
    const { timeZone } = context.workspace;
    const today = getLocalDate(context.clock.now(), timeZone);
    const { days, to = today } = input;
    const period = { from: addDays(to, 1 - days), to };
    const previousPeriod = {
      from: addDays(period.from, -days),
      to: addDays(to, -days),
    };
    const [metrics, campaigns] = await Promise.all([
      getMetrics(context, previousPeriod.from, days),
      listCampaignFunnels(context, period),
    ]);
    return { timeZone, today, period, previousPeriod, metrics, campaigns };
  },
);

export const analyticsFlow: ServerModule = {
  handlers: [
    analyticsHandler,
    defineHandler(operations.listFunnelContacts, listFunnelContacts),
  ],
};
