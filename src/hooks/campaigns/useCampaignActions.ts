import { useNavigation } from '@react-navigation/native';
import {
  deleteCampaign,
  duplicateCampaign,
  getCampaignTitle,
  hasStarted,
  resendCampaign,
  stopCampaign,
  unscheduleCampaign,
  type CampaignSummary,
} from '@worksprig/core/campaigns';
import { showToast, useConfirm } from '../../components/ui';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

const RESEND_WARNINGS = {
  uncertain:
    'Some of these people may already have the email, and would get it twice. It costs nothing more.',
  refused:
    'Check first why the mail server refused them. Their refund is charged again.',
};

export function useDuplicateCampaign(id: string) {
  const navigation = useNavigation();
  const call = useApiCall();
  return useAction(async () => {
    const copy = await call(duplicateCampaign, { id });
    navigation.navigate('CampaignEditor', { id: copy.id });
    showToast('Copied to a new draft');
  });
}

export function useDeleteCampaign(
  campaign: CampaignSummary,
  onDeleted: () => void,
) {
  const confirm = useConfirm();
  const call = useApiCall();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete “${getCampaignTitle(campaign)}”?`,
      message: hasStarted(campaign)
        ? 'Its report goes too, and the links and pictures in the sent emails stop working. People can still unsubscribe.'
        : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteCampaign, { id: campaign.id });
      onDeleted();
    }
  });
}

export function useUnscheduleCampaign(id: string) {
  const call = useApiCall();
  return useAction(async () => {
    await call(unscheduleCampaign, { id });
    showToast('It’s a draft again');
  });
}

export function useStopCampaign(id: string) {
  const confirm = useConfirm();
  const call = useApiCall();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Stop sending?',
      message:
        'Emails that have left can’t be called back. The rest won’t be sent, and their credits are refunded.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep sending',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(stopCampaign, { id });
    }
  });
}

export function useResendCampaign(id: string) {
  const confirm = useConfirm();
  const call = useApiCall();
  return useAction(async (group: keyof typeof RESEND_WARNINGS) => {
    const isConfirmed = await confirm({
      title: 'Send these again?',
      message: RESEND_WARNINGS[group],
      confirmLabel: 'Send them',
    });
    if (isConfirmed) {
      await call(resendCampaign, { id, group });
    }
  });
}
