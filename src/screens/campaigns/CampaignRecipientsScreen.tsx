import {
  getCampaignTitle,
  listCampaignRecipients,
} from '@worksprig/core/campaigns';
import { joinDetails } from '@worksprig/core/common';
import { getContactName } from '@worksprig/core/contacts';
import { GROUP_LABELS } from '../../components/campaigns/campaignLabels';
import {
  Avatar,
  EmptyState,
  ListRow,
  Page,
  PagedList,
} from '../../components/ui';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';
import { formatDateTime } from '../../utils/dates';

export function CampaignRecipientsScreen({
  navigation,
  route,
}: ScreenProps<'CampaignRecipients'>) {
  const { id, group } = route.params;
  const campaign = useCampaign(id).data;
  const recipients = usePagedQuery(listCampaignRecipients, { id, group });
  return (
    <Page
      title={GROUP_LABELS[group]}
      subtitle={campaign && getCampaignTitle(campaign)}
      layout="fill"
    >
      <PagedList
        query={recipients}
        renderRow={recipient => (
          <ListRow
            title={getContactName(recipient)}
            subtitle={joinDetails(
              recipient.at && formatDateTime(recipient.at),
              recipient.email,
            )}
            leading={<Avatar name={getContactName(recipient)} />}
            onPress={() =>
              navigation.navigate('ContactDetail', { id: recipient.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title="Nobody here"
            message="Deleted contacts stay in the report’s totals, but aren’t listed."
          />
        }
      />
    </Page>
  );
}
