import { useNavigation } from '@react-navigation/native';
import { createCampaign } from '@worksprig/core/campaigns';
import { listContacts } from '@worksprig/core/contacts';
import {
  deleteMailingList,
  ensureMailingListSegment,
  getMailingList,
  listMailingLists,
  type MailingList,
} from '@worksprig/core/mailingLists';
import { showToast, useConfirm } from '../../components/ui';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOpenLink } from '../useOpenLink';
import { useOperationQuery, usePagedQuery } from '../useOperationQuery';

const SHOWN_SUBSCRIBER_COUNT = 5;

export function useMailingLists() {
  return usePagedQuery(listMailingLists, {});
}

export function useMailingList(id: string | undefined) {
  return useOperationQuery(getMailingList, id ? { id } : undefined);
}

export function useNewestSubscribers({ tag }: MailingList) {
  return useOperationQuery(listContacts, {
    tag,
    consent: 'opted_in',
    limit: SHOWN_SUBSCRIBER_COUNT,
  });
}

export function useOpenListSegment({ id }: MailingList) {
  const call = useApiCall();
  const openLink = useOpenLink();
  return useAction(async () => {
    const segment = await call(ensureMailingListSegment, { id });
    openLink({ type: 'segment', id: segment.id });
  });
}

export function useWriteListCampaign({ id }: MailingList) {
  const navigation = useNavigation();
  const call = useApiCall();
  return useAction(async () => {
    const segment = await call(ensureMailingListSegment, { id });
    const campaign = await call(createCampaign, { segmentId: segment.id });
    navigation.navigate('CampaignEditor', { id: campaign.id });
  });
}

export function useDeleteMailingList(list: MailingList, onDeleted: () => void) {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete “${list.name}”?`,
      message:
        'Its sign-up form stops working. Subscribers stay in Contacts, with their tag and consent.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteMailingList, { id: list.id });
      showToast('List deleted');
      onDeleted();
    }
  });
}
