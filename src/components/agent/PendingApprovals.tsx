import { useNavigation } from '@react-navigation/native';
import type { PendingApprovals } from '@worksprig/core/agent';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { usePendingApprovals } from '../../hooks/agent/usePendingApprovals';
import { formatDateTime } from '../../utils/dates';
import { Card, Icon, Row, RowGroup, Text, Touchable } from '../ui';
import { describeWaiting } from './runLabels';

export function PendingApprovalList({
  approvals,
}: {
  approvals: PendingApprovals;
}) {
  const navigation = useNavigation();
  return (
    <Card
      accent="warning"
      overline={describeWaiting(approvals.approverNames)}
      className="pb-2"
    >
      <RowGroup>
        {approvals.items.map(
          ({ id, runId, title, requesterName, createdAt }) => (
            <Row
              key={id}
              icon="pause-circle"
              iconTone="warning-ink"
              title={title}
              subtitle={joinDetails(requesterName, formatDateTime(createdAt))}
              hasChevron
              onPress={() => navigation.navigate('AgentRun', { id: runId })}
            />
          ),
        )}
      </RowGroup>
    </Card>
  );
}

/** Leads to the cards that wait outside the run `runId`. */
export function OtherApprovalsRow({
  runId,
  onShowAll,
}: {
  runId: string;
  onShowAll(): void;
}) {
  const { count = 0, items = [] } = usePendingApprovals() ?? {};
  const otherCount = count - items.filter(item => item.runId === runId).length;
  if (otherCount === 0) {
    return null;
  }
  return (
    <View className="w-full max-w-3xl self-center px-4 pb-1 pt-2">
      <Touchable
        onPress={onShowAll}
        className="min-h-11 flex-row items-center gap-2 rounded-lg bg-warning-tint px-3"
      >
        <Icon name="pause-circle" size={20} tone="warning-ink" />
        <Text variant="medium" className="flex-1">
          {formatCount(otherCount, 'other task')} waiting for approval
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
    </View>
  );
}
