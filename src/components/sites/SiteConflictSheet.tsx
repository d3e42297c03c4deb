import { formatCount } from '@worksprig/core/common';
import { getPageTitle, type SiteContent } from '@worksprig/core/sites';
import { View } from 'react-native';
import type { SiteConflict } from '../../hooks/sites/useSiteSaver';
import { formatDateTime } from '../../utils/dates';
import { Text } from '../ui';
import { VersionConflictSheet } from '../versioning/VersionConflictSheet';
import { ThemeThumbnail } from './ThemeThumbnail';

function ContentSummary({
  content,
  otherContent,
}: {
  content: SiteContent;
  otherContent: SiteContent;
}) {
  const otherPages = otherContent.pages.map(page => JSON.stringify(page));
  const differingPages = content.pages.filter(
    page => !otherPages.includes(JSON.stringify(page)),
  );
  return (
    <View className="grow">
      <ThemeThumbnail theme={content.theme} heading={content.name} />
      <View className="px-3 pt-3">
        <Text variant="small">{formatCount(content.pages.length, 'page')}</Text>
        {differingPages.length > 0 && (
          <Text variant="small" tone="warning-ink" numberOfLines={3}>
            Differs on {differingPages.map(getPageTitle).join(', ')}
          </Text>
        )}
      </View>
    </View>
  );
}

export function SiteConflictSheet({ conflict }: { conflict: SiteConflict }) {
  const { mine, theirs } = conflict;
  return (
    <VersionConflictSheet
      recordName="site"
      mine={{
        preview: <ContentSummary content={mine} otherContent={theirs} />,
        caption: 'On this device',
      }}
      theirs={{
        preview: <ContentSummary content={theirs} otherContent={mine} />,
        caption: formatDateTime(theirs.updatedAt),
      }}
      recoveryHint="The other one is kept as a backup, under Versions."
      onKeepMine={conflict.keepMine}
      onTakeTheirs={conflict.takeTheirs}
      onClose={conflict.dismiss}
    />
  );
}
