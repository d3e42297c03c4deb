import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@worksprig/core/common';
import {
  getSiteStats,
  SITE_THEME_PRESETS,
  sumViews,
  type Site,
} from '@worksprig/core/sites';
import { View } from 'react-native';
import { useSite } from '../../hooks/sites/useSiteActions';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import {
  Button,
  Card,
  LinkCard,
  Notice,
  Page,
  QueryView,
  Row,
  RowGroup,
  type DetailPaneProps,
} from '../ui';
import { PagesCard } from './PagesCard';
import { PublishButton } from './PublishButton';
import { SiteMenu } from './SiteMenu';
import { describePublishState } from './siteStatus';

function SiteSections({ site }: { site: Site }) {
  const { id, theme, domain, publishedVersion } = site;
  const navigation = useNavigation();
  const stats = useOperationQuery(getSiteStats, { id, days: 30 }).data;
  return (
    <Card className="py-1">
      <RowGroup>
        <Row
          icon="palette-outline"
          title="Appearance"
          subtitle={joinDetails(
            SITE_THEME_PRESETS[theme.name].label,
            theme.font,
          )}
          hasChevron
          onPress={() => navigation.navigate('SiteAppearance', { id })}
        />
        <Row
          icon="chart-line"
          title="Site analytics"
          subtitle={
            stats
              ? `${formatCount(sumViews(stats.days), 'view')} in 30 days`
              : 'Views and top pages'
          }
          hasChevron
          onPress={() => navigation.navigate('SiteStats', { id })}
        />
        <Row
          icon="history"
          title="Versions"
          subtitle={
            publishedVersion > 0
              ? `Visitors see version ${publishedVersion}`
              : 'Each publish is kept'
          }
          hasChevron
          onPress={() => navigation.navigate('SiteVersions', { id })}
        />
        <Row
          icon="web"
          title="Link and domain"
          subtitle={
            domain
              ? joinDetails(domain.name, !domain.isVerified && 'Not verified')
              : 'Use your own domain'
          }
          hasChevron
          onPress={() => navigation.navigate('SiteAddress', { id })}
        />
      </RowGroup>
    </Card>
  );
}

export function SiteDetailPane({ id, onClose }: DetailPaneProps) {
  const navigation = useNavigation();
  return (
    <QueryView query={useSite(id)} pageTitle="Site">
      {site => (
        <Page
          title={site.name}
          subtitle={describePublishState(site)}
          actions={<SiteMenu site={site} onDeleted={onClose} />}
          footer={
            <View className="flex-row items-start gap-3">
              <Button
                label="Preview"
                variant="secondary"
                className="flex-1"
                onPress={() => navigation.navigate('SitePreview', { id })}
              />
              <PublishButton site={site} className="flex-1" />
            </View>
          }
        >
          {site.publishedVersion > 0 && site.hasUnpublishedChanges && (
            <Notice
              status="warning"
              message="Visitors won’t see your latest changes until you publish."
            />
          )}
          {site.publishedVersion > 0 && (
            <LinkCard label="Live site" url={site.url} shareTitle={site.name} />
          )}
          <PagesCard site={site} />
          <SiteSections site={site} />
        </Page>
      )}
    </QueryView>
  );
}
