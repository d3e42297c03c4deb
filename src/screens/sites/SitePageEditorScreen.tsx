import { getPageTitle } from '@worksprig/core/sites';
import { PageBlocksField } from '../../components/sites/PageBlocksField';
import { SiteEditor } from '../../components/sites/SiteEditor';
import { LoadingRows, QueryView } from '../../components/ui';
import { useSite } from '../../hooks/sites/useSiteActions';
import type { ScreenProps } from '../../navigation/routeParams';

export function SitePageEditorScreen({ route }: ScreenProps<'SitePageEditor'>) {
  const { id, page: path = '/' } = route.params;
  const siteQuery = useSite(id);
  const page = siteQuery.data?.pages.find(candidate => candidate.path === path);
  // A page that was just added is missing from the cached site.
  const isLoadingPage =
    !page && !siteQuery.isFetchedAfterMount && siteQuery.isFetching;
  return (
    <QueryView query={siteQuery} pageTitle="Edit page">
      {site => (
        <SiteEditor
          key={id}
          site={site}
          title={page ? getPageTitle(page) : 'Edit page'}
          previewPath={path}
        >
          {isLoadingPage ? (
            <LoadingRows rowCount={1} />
          ) : (
            <PageBlocksField path={path} />
          )}
        </SiteEditor>
      )}
    </QueryView>
  );
}
