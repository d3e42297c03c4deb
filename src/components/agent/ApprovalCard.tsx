import {
  approveAgentStep,
  getAgentStepForm,
  type AgentStep,
  type AgentStepForm,
} from '@worksprig/core/agent';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { usePendingApprovals } from '../../hooks/agent/usePendingApprovals';
import { useStepActions } from '../../hooks/agent/useStepActions';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { Button, Card, Notice, Text, useOfflineReason } from '../ui';
import { EditStepSheet } from './form/EditStepSheet';
import { PreviewFields } from './preview/PreviewFields';
import { TargetContactSample } from './preview/TargetContacts';
import { describeWaiting } from './runLabels';

function DecisionButtons({ step }: { step: AgentStep }) {
  const { approval, rejection } = useStepActions(step);
  const offlineReason = useOfflineReason(approveAgentStep);
  const call = useApiCall();
  const [stepForm, setStepForm] = useState<AgentStepForm>();
  const editing = useAction(async () =>
    setStepForm(await call(getAgentStepForm, { id: step.id })),
  );
  const isDisabled =
    offlineReason !== undefined || approval.isPending || rejection.isPending;
  return (
    <View className="gap-1 border-t border-line pt-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="danger"
          label="Reject"
          isLoading={rejection.isPending}
          isDisabled={isDisabled}
          onPress={rejection.run}
        />
        <Button
          className="grow"
          variant="secondary"
          label="Edit"
          isDisabled={isDisabled || editing.isPending}
          onPress={editing.run}
        />
        <Button
          className="grow-[6]"
          label="Approve"
          isLoading={approval.isPending}
          isDisabled={isDisabled}
          onPress={approval.run}
        />
      </View>
      {offlineReason ? (
        <Text variant="caption" tone="muted">
          {offlineReason}
        </Text>
      ) : null}
      {stepForm && (
        <EditStepSheet
          step={step}
          stepForm={stepForm}
          onClose={() => setStepForm(undefined)}
        />
      )}
    </View>
  );
}

export function ApprovalCard({ step }: { step: AgentStep }) {
  const { canApproveAgent } = useWorkspace();
  const approverNames = usePendingApprovals()?.approverNames ?? ['the owner'];
  const { preview } = step;
  if (!preview) {
    return null;
  }
  return (
    <Card accent="warning">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="overline" tone="secondary">
          {step.revision > 1 ? 'Revised approval' : 'Approval'}
        </Text>
        <Text variant="small" tone="muted">
          {joinDetails(
            formatCount(preview.cost, 'credit'),
            preview.canUndo ? 'can be undone' : 'can’t be undone',
          )}
        </Text>
      </View>
      <Text variant="heading">{preview.title}</Text>
      <PreviewFields step={step} />
      {preview.contactCount > 0 && (
        <TargetContactSample step={step} contactCount={preview.contactCount} />
      )}
      {preview.notes.length > 0 && (
        <Notice status="neutral" message={preview.notes.join(' ')} />
      )}
      {canApproveAgent ? (
        <DecisionButtons step={step} />
      ) : (
        <Notice
          status="warning"
          message={`${describeWaiting(approverNames)}. They’ve been notified.`}
        />
      )}
    </Card>
  );
}
