import type { quoteCampaign } from '@worksprig/core/campaigns';
import {
  formatCount,
  formatNumber,
  type OperationOutput,
} from '@worksprig/core/common';
import { FigureCard, Grid, Text } from '../../ui';

interface QuoteFiguresProps {
  quote: OperationOutput<typeof quoteCampaign>;
  audienceName: string | null;
}

export function QuoteFigures({ quote, audienceName }: QuoteFiguresProps) {
  const { recipientCount, excludedCount, cost, balance } = quote;
  return (
    <>
      <Grid columnCount={2}>
        <FigureCard
          label="Recipients"
          value={formatNumber(recipientCount)}
          caption={audienceName ?? undefined}
          icon="account-multiple-outline"
          status="info"
        />
        <FigureCard
          label="Credits"
          value={formatNumber(cost)}
          caption={`Of your ${formatNumber(balance)}`}
          icon="circle-multiple-outline"
          status={cost > balance ? 'warning' : 'success'}
        />
      </Grid>
      {excludedCount > 0 && (
        <Text variant="small" tone="muted">
          {`Leaves out ${formatCount(excludedCount, 'contact')} without an opt-in or with repeated bounces.`}
        </Text>
      )}
    </>
  );
}
