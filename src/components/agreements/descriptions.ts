import {
  AGREEMENT_STATUS_LABELS,
  isAwaitingCompletion,
  type AgreementStatus,
  type AgreementSummary,
  type AgreementTemplateSummary,
} from '@worksprig/core/agreements';
import { formatCount, joinDetails } from '@worksprig/core/common';
import type { Status } from '../../theme/colors';
import { formatDate } from '../../utils/dates';
import type { BadgeProps } from '../ui';

const STATUS_ACCENTS: Record<AgreementStatus, Status> = {
  draft: 'neutral',
  sent: 'info',
  partially_signed: 'info',
  completed: 'success',
  voided: 'danger',
  expired: 'neutral',
};

export function getAgreementBadge(
  agreement: AgreementSummary,
): Required<BadgeProps> {
  return {
    label: isAwaitingCompletion(agreement)
      ? 'Finishing'
      : AGREEMENT_STATUS_LABELS[agreement.status],
    status: STATUS_ACCENTS[agreement.status],
  };
}

export function describeTemplate({
  openRoleCount,
  createdAt,
}: AgreementTemplateSummary): string {
  return joinDetails(
    openRoleCount > 0 && `${formatCount(openRoleCount, 'signer')} to choose`,
    `Saved ${formatDate(createdAt)}`,
  );
}
