import { formatCount, joinDetails } from '@worksprig/core/common';
import type { Referral, ReferralStatus } from '@worksprig/core/referrals';
import { View } from 'react-native';
import { formatDate } from '../../utils/dates';
import { Avatar, Badge, Card, Text, type BadgeProps } from '../ui';

const BADGES: Record<ReferralStatus, BadgeProps> = {
  pending: { label: 'Pending', status: 'neutral' },
  qualified: { label: 'Qualified', status: 'info' },
  rewarded: { label: 'Rewarded', status: 'success' },
};

function describeReward({ status, creditsAwarded }: Referral): string {
  return {
    pending: 'No purchase yet',
    qualified: 'Reward on its way',
    rewarded: `+${formatCount(creditsAwarded, 'credit')}`,
  }[status];
}

export function ReferralRow({ referral }: { referral: Referral }) {
  const badge = BADGES[referral.status];
  const name =
    referral.name === null ? 'Deleted account' : referral.name || 'New user';
  return (
    <Card accent={badge.status} className="py-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <Badge {...badge} />
          </View>
          <Text variant="small" tone="muted">
            {joinDetails(
              formatDate(referral.createdAt),
              describeReward(referral),
            )}
          </Text>
        </View>
      </View>
    </Card>
  );
}
