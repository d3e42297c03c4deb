import { SiteDetailPane } from '../../components/sites/SiteDetailPane';
import { SiteListPane } from '../../components/sites/SiteListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function SitesScreen() {
  return (
    <SplitView
      detailRoute="SiteDetail"
      renderList={props => <SiteListPane {...props} />}
      renderDetail={props => <SiteDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="web"
          title="No site selected"
          message="Choose a site to edit its pages and see its views."
        />
      }
    />
  );
}
