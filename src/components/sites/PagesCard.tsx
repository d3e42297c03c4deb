import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@worksprig/core/common';
import {
  getPageTitle,
  MAX_SITE_PAGE_COUNT,
  type Site,
  type SitePage,
} from '@worksprig/core/sites';
import { useState } from 'react';
import { usePageList, type PageSettings } from '../../hooks/sites/usePageList';
import { ActionMenu, Button, Card, Row, RowGroup, Text } from '../ui';
import { PageSettingsSheet } from './PageSettingsSheet';
import { SiteConflictSheet } from './SiteConflictSheet';

export function PagesCard({ site }: { site: Site }) {
  const { id, pages } = site;
  const navigation = useNavigation();
  const pageList = usePageList(site);
  const [sheet, setSheet] = useState<{ page?: SitePage }>();
  const openEditor = (path: string) =>
    navigation.navigate('SitePageEditor', { id, page: path });

  async function saveSettings(settings: PageSettings) {
    if (sheet?.page) {
      await pageList.updatePage(sheet.page.path, settings);
    } else if (await pageList.addPage(settings)) {
      openEditor(settings.path);
    }
  }

  return (
    <Card
      title="Pages"
      action={
        pages.length < MAX_SITE_PAGE_COUNT && (
          <Button
            label="Add a page"
            variant="link"
            onPress={() => setSheet({})}
          />
        )
      }
    >
      <RowGroup>
        {pages.length === 0 && (
          <Text variant="small" tone="muted">
            Add a page to start your site.
          </Text>
        )}
        {pages.map((page, index) => (
          <Row
            key={page.path}
            icon={page.path === '/' ? 'home-outline' : 'file-document-outline'}
            title={getPageTitle(page)}
            subtitle={joinDetails(
              page.path !== '/' && page.path,
              formatCount(page.blocks.length, 'block'),
            )}
            onPress={() => openEditor(page.path)}
            action={
              <ActionMenu
                label={`Actions for ${getPageTitle(page)}`}
                title={getPageTitle(page)}
                variant="plain"
                actions={[
                  {
                    label: 'Rename and settings',
                    icon: 'pencil-outline',
                    onPress: () => setSheet({ page }),
                  },
                  index > 0 && {
                    label: 'Move up',
                    icon: 'arrow-up',
                    onPress: () => pageList.movePage(index, index - 1),
                  },
                  index < pages.length - 1 && {
                    label: 'Move down',
                    icon: 'arrow-down',
                    onPress: () => pageList.movePage(index, index + 1),
                  },
                  page.path !== '/' && {
                    label: 'Delete page',
                    icon: 'trash-can-outline',
                    isDestructive: true,
                    onPress: () => pageList.deletePage(page),
                  },
                ]}
              />
            }
          />
        ))}
      </RowGroup>
      {sheet && (
        <PageSettingsSheet
          page={sheet.page}
          pages={pages}
          onSave={saveSettings}
          onClose={() => setSheet(undefined)}
        />
      )}
      {!sheet && pageList.conflict && (
        <SiteConflictSheet conflict={pageList.conflict} />
      )}
    </Card>
  );
}
