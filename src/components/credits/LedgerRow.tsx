import { formatNumber, joinDetails } from '@worksprig/core/common';
import type { LedgerEntry, LedgerReason } from '@worksprig/core/credits';
import type { IconName } from '../../theme/iconNames';
import { formatDay } from '../../utils/dates';
import { Row, Text } from '../ui';

const REASONS: Record<LedgerReason, { label: string; icon: IconName }> = {
  purchase: { label: 'Purchase', icon: 'circle-multiple-outline' },
  agent: { label: 'Agent', icon: 'creation-outline' },
  ai_coach: { label: 'Coach', icon: 'message-text-outline' },
  campaign: { label: 'Campaign', icon: 'email-outline' },
  referral: { label: 'Referral', icon: 'gift-outline' },
  refund: { label: 'Refund', icon: 'undo' },
};

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { label, icon } = REASONS[entry.reason];
  const isAddition = entry.delta > 0;
  return (
    <Row
      icon={icon}
      title={entry.description}
      subtitle={joinDetails(label, formatDay(entry.at))}
      trailing={
        <Text variant="heading" tone={isAddition ? 'success-ink' : 'ink'}>
          {`${isAddition ? '+' : '−'}${formatNumber(Math.abs(entry.delta))}`}
        </Text>
      }
    />
  );
}
