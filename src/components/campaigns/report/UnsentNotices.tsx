import {
  resendCampaign,
  type Campaign,
  type RecipientGroup,
} from '@worksprig/core/campaigns';
import { formatCount } from '@worksprig/core/common';
import { View } from 'react-native';
import { useResendCampaign } from '../../../hooks/campaigns/useCampaignActions';
import { Button, Notice, OnlineButton } from '../../ui';

const UNSENT_GROUPS = ['uncertain', 'refused', 'leftOut'] as const;

interface UnsentNoticesProps {
  campaign: Campaign;
  onOpenGroup(group: RecipientGroup): void;
}

function describeGroups(campaign: Campaign) {
  const { uncertainCount, refusedCount, leftOutCount, stoppedAt } = campaign;
  const leftOutPeople = formatCount(leftOutCount, 'person', 'people');
  return {
    uncertain: `Sending was interrupted, so it’s uncertain whether ${formatCount(uncertainCount, 'email')} left.`,
    refused: `The mail server refused ${formatCount(refusedCount, 'email')}. That isn’t a bounce, and isn’t charged.`,
    leftOut: stoppedAt
      ? `Sending was stopped, which left out ${leftOutPeople}.`
      : `We left out ${leftOutPeople} whose consent or address changed during the send.`,
  };
}

/** Accounts for every recipient of a finished campaign who is not among the sent. */
export function UnsentNotices({ campaign, onOpenGroup }: UnsentNoticesProps) {
  const resend = useResendCampaign(campaign.id);
  const messages = describeGroups(campaign);
  return UNSENT_GROUPS.filter(group => campaign[`${group}Count`] > 0).map(
    group => (
      <Notice
        key={group}
        status={group === 'leftOut' ? 'neutral' : 'warning'}
        message={messages[group]}
        action={
          <View className="flex-row items-start gap-6">
            <Button
              label="See who"
              variant="link"
              onPress={() => onOpenGroup(group)}
            />
            {group !== 'leftOut' && (
              <OnlineButton
                operation={resendCampaign}
                label="Send again"
                variant="link"
                onPress={() => resend.run(group)}
              />
            )}
          </View>
        }
      />
    ),
  );
}
