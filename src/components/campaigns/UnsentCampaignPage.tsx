import { useNavigation } from '@react-navigation/native';
import {
  completeCampaignSchema,
  getCampaignTitle,
  sendCampaign,
  unscheduleCampaign,
  type Campaign,
} from '@worksprig/core/campaigns';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnscheduleCampaign } from '../../hooks/campaigns/useCampaignActions';
import { formatDate, formatTime } from '../../utils/dates';
import { Button, Notice, OnlineButton, Page } from '../ui';
import { MailPreview } from './preview/MailPreview';
import { SendSheet } from './send/SendSheet';

interface UnsentCampaignPageProps {
  campaign: Campaign;
  actions: ReactNode;
}

export function UnsentCampaignPage({
  campaign,
  actions,
}: UnsentCampaignPageProps) {
  const { id, status, notice, scheduledAt, audienceName } = campaign;
  const navigation = useNavigation();
  const unschedule = useUnscheduleCampaign(id);
  const [isReviewing, setIsReviewing] = useState(false);
  const closeReview = () => setIsReviewing(false);
  const isScheduled = status === 'scheduled';
  const isComplete =
    audienceName !== null && completeCampaignSchema.safeParse(campaign).success;

  const footer = (
    <View className="flex-row items-start gap-3">
      <Button
        label="Edit"
        icon="pencil-outline"
        variant={isComplete ? 'secondary' : 'primary'}
        className="grow"
        onPress={() => navigation.navigate('CampaignEditor', { id })}
      />
      {isScheduled && (
        <OnlineButton
          operation={unscheduleCampaign}
          label="Unschedule"
          variant="secondary"
          className="shrink grow"
          isLoading={unschedule.isPending}
          onPress={unschedule.run}
        />
      )}
      {!isScheduled && isComplete && (
        <OnlineButton
          operation={sendCampaign}
          label="Review and send"
          className="shrink grow"
          onPress={() => setIsReviewing(true)}
        />
      )}
    </View>
  );

  return (
    <Page
      title={getCampaignTitle(campaign)}
      subtitle={audienceName ? `To “${audienceName}”` : 'No audience yet'}
      layout="fill"
      actions={actions}
      footer={footer}
    >
      <View className="flex-1 gap-3 px-4 py-3">
        {notice ? (
          <Notice
            status={status === 'failed' ? 'danger' : 'warning'}
            message={notice}
          />
        ) : null}
        {isScheduled &&
          (audienceName ? (
            <Notice
              message={`Sends on ${formatDate(scheduledAt)} at ${formatTime(scheduledAt)}. It’s counted and charged then.`}
            />
          ) : (
            <Notice
              status="danger"
              message="Its segment has been deleted, so it won’t be sent. Edit it and choose another."
            />
          ))}
        <MailPreview campaignId={id} />
      </View>
      {isReviewing && (
        <SendSheet
          campaign={campaign}
          onSent={closeReview}
          onClose={closeReview}
        />
      )}
    </Page>
  );
}
