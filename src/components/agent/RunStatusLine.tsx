import {
  cancelAgentRun,
  isRunActive,
  isRunFinished,
  type AgentRun,
} from '@worksprig/core/agent';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDateTime } from '../../utils/dates';
import { Badge, Button, Spinner, Text } from '../ui';
import { RUN_BADGES } from './runLabels';

export function RunStatusLine({ run }: { run: AgentRun }) {
  const call = useApiCall();
  const isOnline = useIsOnline();
  const cancellation = useAction(() => call(cancelAgentRun, { id: run.id }));
  const isFinished = isRunFinished(run);
  return (
    <View className="flex-row items-center gap-2">
      <View role="status" className="flex-1 flex-row items-center gap-2">
        {isRunActive(run) && <Spinner />}
        <Badge {...RUN_BADGES[run.status]} />
        <Text variant="caption" tone="muted" className="flex-1">
          {joinDetails(
            `${formatCount(run.creditsUsed, 'credit')} used`,
            isFinished && formatDateTime(run.createdAt),
          )}
        </Text>
      </View>
      {!isFinished && (
        <Button
          variant="link"
          label="Stop task"
          isLoading={cancellation.isPending}
          isDisabled={!isOnline}
          onPress={cancellation.run}
        />
      )}
    </View>
  );
}
