import type { AgentStep } from '@worksprig/core/agent';
import { useState } from 'react';
import { usePendingApprovals } from '../../hooks/agent/usePendingApprovals';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/iconNames';
import { Badge, Row } from '../ui';
import { describeWaiting, STEP_KIND_BADGES } from './runLabels';
import { StepDecision } from './StepDecision';
import { StepSheet } from './StepSheet';

const STATUS_ICONS: Record<
  AgentStep['status'] | 'undone',
  { icon: IconName; iconTone: ColorName }
> = {
  pending: { icon: 'pause-circle', iconTone: 'warning-ink' },
  approved: { icon: 'check-circle-outline', iconTone: 'success-ink' },
  done: { icon: 'check-circle', iconTone: 'success-ink' },
  rejected: { icon: 'close-circle-outline', iconTone: 'muted' },
  error: { icon: 'alert-circle-outline', iconTone: 'danger-ink' },
  undone: { icon: 'undo', iconTone: 'muted' },
};

export function StepRow({ step }: { step: AgentStep }) {
  const approverNames = usePendingApprovals()?.approverNames ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = step.status === 'pending';
  const hasDetails =
    !isPending && (step.preview !== null || step.links.length > 0);
  return (
    <>
      <Row
        {...STATUS_ICONS[step.undoneAt ? 'undone' : step.status]}
        title={step.title}
        subtitle={isPending ? describeWaiting(approverNames) : step.summary}
        trailing={<Badge {...STEP_KIND_BADGES[step.kind]} />}
        onPress={hasDetails ? () => setIsSheetOpen(true) : undefined}
      />
      {step.decidedAt ? (
        <StepDecision step={step} onShowDetails={() => setIsSheetOpen(true)} />
      ) : null}
      {isSheetOpen && (
        <StepSheet step={step} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
