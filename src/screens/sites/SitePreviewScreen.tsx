import { PublishButton } from '../../components/sites/PublishButton';
import { SitePreview } from '../../components/sites/SitePreview';
import { describePublishState } from '../../components/sites/siteStatus';
import { Page, QueryView } from '../../components/ui';
import { useSite } from '../../hooks/sites/useSiteActions';
import type { ScreenProps } from '../../navigation/routeParams';

export function SitePreviewScreen({ route }: ScreenProps<'SitePreview'>) {
  const { id, page } = route.params;
  return (
    <QueryView query={useSite(id)} pageTitle="Preview">
      {site => (
        <Page
          title="Preview"
          subtitle={describePublishState(site)}
          layout="fill"
          footer={site.hasUnpublishedChanges && <PublishButton site={site} />}
        >
          <SitePreview site={site} path={page} />
        </Page>
      )}
    </QueryView>
  );
}
