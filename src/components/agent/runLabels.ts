import type { RunStatus, StepKind } from '@worksprig/core/agent';
import type { BadgeProps } from '../ui';

export const RUN_BADGES: Record<RunStatus, Required<BadgeProps>> = {
  planning: { label: 'Planning', status: 'info' },
  running: { label: 'Running', status: 'info' },
  awaiting_approval: { label: 'Waiting', status: 'warning' },
  done: { label: 'Done', status: 'success' },
  rejected: { label: 'Rejected', status: 'neutral' },
  failed: { label: 'Failed', status: 'danger' },
};

export const STEP_KIND_BADGES: Record<StepKind, BadgeProps> = {
  read: { label: 'Read', status: 'info' },
  write: { label: 'Write', status: 'warning' },
};

/** `approverNames` is empty for a user who may approve. */
export function describeWaiting(approverNames: string[]): string {
  return `Waiting for ${approverNames.join(' or ') || 'you'}`;
}
