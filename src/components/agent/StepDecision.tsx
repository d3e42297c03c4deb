import type { AgentStep, UndoReport } from '@worksprig/core/agent';
import { formatCount, formatNumber, joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { useStepActions } from '../../hooks/agent/useStepActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { formatDateTime } from '../../utils/dates';
import { Button, Notice, Text } from '../ui';

const MAX_INLINE_NAME_COUNT = 5;
const FORMER_MEMBER_NAME = 'a former member';

function describeDecision(step: AgentStep, memberName: string): string {
  if (step.status === 'rejected') {
    return step.decidedById ? `Rejected by ${memberName}` : 'Not approved';
  }
  if (step.isAutoApproved) {
    return `Auto-approved for ${memberName}`;
  }
  return `${step.isEdited ? 'Edited, then approved' : 'Approved'} by ${memberName}`;
}

function describeSkipped({ skipped, skippedCount }: UndoReport): string {
  const names = skipped.slice(0, MAX_INLINE_NAME_COUNT).map(({ name }) => name);
  const remainder =
    skippedCount > names.length
      ? ` and ${formatNumber(skippedCount - names.length)} more`
      : '';
  return `Later changes were kept for ${names.join(', ')}${remainder}.`;
}

/** Who decided on a write, its cost, and what can still be done with it. */
export function StepDecision({
  step,
  onShowDetails,
}: {
  step: AgentStep;
  onShowDetails(): void;
}) {
  const { getMemberName } = useMembers();
  const { undo } = useStepActions(step);
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const { preview, undoneAt, undoReport } = step;
  const isInEffect = step.status === 'done' && !undoneAt;
  const link =
    isInEffect && step.links.length === 1 ? step.links[0] : undefined;
  return (
    <View className="-mt-1 pl-[34px]">
      <Text variant="caption" tone="muted">
        {joinDetails(
          describeDecision(
            step,
            getMemberName(step.decidedById) ?? FORMER_MEMBER_NAME,
          ),
          formatDateTime(step.decidedAt),
          isInEffect && preview?.cost
            ? formatCount(preview.cost, 'credit')
            : undefined,
        )}
      </Text>
      {undoneAt ? (
        <Text variant="caption" tone="muted">
          {joinDetails(
            `Undone by ${getMemberName(step.undoneById) ?? FORMER_MEMBER_NAME}`,
            formatDateTime(undoneAt),
          )}
        </Text>
      ) : null}
      {undoReport?.skippedCount ? (
        <View className="pt-2">
          <Notice status="warning" message={describeSkipped(undoReport)} />
        </View>
      ) : null}
      <View className="flex-row gap-4">
        <Button variant="link" label="Details" onPress={onShowDetails} />
        {link && (
          <Button variant="link" label="Open" onPress={() => openLink(link)} />
        )}
        {isInEffect && preview?.canUndo && (
          <Button
            variant="link"
            label="Undo"
            isLoading={undo.isPending}
            isDisabled={!isOnline}
            onPress={undo.run}
          />
        )}
      </View>
    </View>
  );
}
