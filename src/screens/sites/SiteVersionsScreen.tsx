import { formatCount, joinDetails } from '@worksprig/core/common';
import { listSiteVersions } from '@worksprig/core/sites';
import { EmptyState, ListRow, Page, PagedList } from '../../components/ui';
import { useRestoreVersion, useSite } from '../../hooks/sites/useSiteActions';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';
import { formatDateTime } from '../../utils/dates';

export function SiteVersionsScreen({
  navigation,
  route,
}: ScreenProps<'SiteVersions'>) {
  const { id } = route.params;
  const liveNumber = useSite(id).data?.publishedVersion;
  const versions = usePagedQuery(listSiteVersions, { id });
  const restoreVersion = useRestoreVersion(id, navigation.goBack);
  return (
    <Page title="Versions" subtitle="Choose one to restore it" layout="fill">
      <PagedList
        query={versions}
        renderRow={version => (
          <ListRow
            title={
              version.number ? `Version ${version.number}` : 'Draft backup'
            }
            subtitle={joinDetails(
              formatDateTime(version.createdAt),
              formatCount(version.pageCount, 'page'),
            )}
            status={version.number === liveNumber ? 'success' : 'neutral'}
            badge={version.number === liveNumber ? 'Live' : undefined}
            onPress={() => restoreVersion.run(version.id)}
          />
        )}
        empty={
          <EmptyState
            icon="history"
            title="No versions yet"
            message="Each time you publish, a copy is kept here for you to go back to."
          />
        }
      />
    </Page>
  );
}
