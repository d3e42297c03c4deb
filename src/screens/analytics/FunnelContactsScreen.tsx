import { listFunnelContacts } from '@worksprig/core/analytics';
import { getCampaignTitle } from '@worksprig/core/campaigns';
import { STAGE_TITLES } from '../../components/analytics/funnelLabels';
import { ContactRow } from '../../components/contacts/ContactRow';
import { EmptyState, Page, PagedList } from '../../components/ui';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function FunnelContactsScreen({
  navigation,
  route,
}: ScreenProps<'FunnelContacts'>) {
  const { id, stage } = route.params;
  const campaign = useCampaign(id).data;
  const contacts = usePagedQuery(listFunnelContacts, { id, stage });

  return (
    <Page
      title={STAGE_TITLES[stage]}
      subtitle={campaign && getCampaignTitle(campaign)}
      layout="fill"
    >
      <PagedList
        query={contacts}
        renderRow={contact => (
          <ContactRow
            contact={contact}
            onPress={() =>
              navigation.navigate('ContactDetail', { id: contact.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title="Nobody yet"
            message="People appear here as soon as they reach this step."
          />
        }
      />
    </Page>
  );
}
