import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { listSites } from '@worksprig/core/sites';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import { formatDate } from '../../utils/dates';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  PagedList,
  type ListPaneProps,
} from '../ui';
import { getSiteBadge } from './siteStatus';

export function SiteListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const sites = usePagedQuery(listSites, {});
  const openForm = () => navigation.navigate('NewSite');
  return (
    <Page
      title="Sites"
      layout="fill"
      actions={
        <IconButton
          icon="plus"
          label="New site"
          variant="primary"
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={sites}
        renderRow={site => (
          <ListRow
            title={site.name}
            subtitle={joinDetails(
              formatCount(site.pages.length, 'page'),
              formatDate(site.updatedAt),
            )}
            status={getSiteBadge(site).status}
            badge={getSiteBadge(site).label}
            isSelected={site.id === selectedId}
            onPress={() => onOpen(site.id)}
          />
        )}
        empty={
          <EmptyState
            icon="web"
            title="No sites yet"
            message="Start from three ready pages, then take bookings, sign-ups and enquiries."
          >
            <Button label="Create a site" icon="plus" onPress={openForm} />
          </EmptyState>
        }
      />
    </Page>
  );
}
