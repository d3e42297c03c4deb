import { stopCampaign, type Campaign } from '@worksprig/core/campaigns';
import { formatNumber } from '@worksprig/core/common';
import { useStopCampaign } from '../../../hooks/campaigns/useCampaignActions';
import { Card, Notice, OnlineButton, ProgressBar } from '../../ui';

export function SendProgressCard({ campaign }: { campaign: Campaign }) {
  const { id, stats, recipientCount, notice, stoppedAt } = campaign;
  const stop = useStopCampaign(id);
  return (
    <Card
      title={`${formatNumber(stats.sent)} of ${formatNumber(recipientCount)} sent`}
      accent="warning"
    >
      <ProgressBar label="Sending" fraction={stats.sent / recipientCount} />
      {notice ? <Notice status="warning" message={notice} /> : null}
      <OnlineButton
        operation={stopCampaign}
        label={stoppedAt ? 'Stopping' : 'Stop sending'}
        icon="stop-circle-outline"
        variant="danger"
        className="mt-1"
        isLoading={stop.isPending || stoppedAt !== null}
        onPress={stop.run}
      />
    </Card>
  );
}
