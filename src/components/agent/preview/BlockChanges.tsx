import type { SiteBlock } from '@worksprig/core/blocks';
import { joinDetails } from '@worksprig/core/common';
import { getPageTitle, type SitePage } from '@worksprig/core/sites';
import { View } from 'react-native';
import { Text } from '../../ui';
import { BlockList } from './BlockList';

function listDifferingBlocks(
  blocks: SiteBlock[],
  otherBlocks: SiteBlock[],
): SiteBlock[] {
  const otherJson = otherBlocks.map(block => JSON.stringify(block));
  return blocks.filter(block => !otherJson.includes(JSON.stringify(block)));
}

/** Shows only the blocks that differ. When none does, as after a reordering, it shows them all. */
export function BlockChanges({
  label,
  before,
  after,
}: {
  label: string;
  before?: SiteBlock[];
  after: SiteBlock[];
}) {
  const removed = before ? listDifferingBlocks(before, after) : [];
  const added = before ? listDifferingBlocks(after, before) : [];
  if (removed.length + added.length === 0) {
    return <BlockList label={label} blocks={after} />;
  }
  return (
    <>
      {removed.length > 0 && (
        <BlockList
          label={added.length > 0 ? 'Before' : 'Removed'}
          blocks={removed}
        />
      )}
      {added.length > 0 && (
        <BlockList
          label={removed.length > 0 ? 'After' : 'Added'}
          blocks={added}
        />
      )}
    </>
  );
}

/** `before` holds the live pages that change or go, and `after` the draft pages that change or are new. */
export function PageChanges({
  before,
  after,
}: {
  before: SitePage[];
  after: SitePage[];
}) {
  const removedPages = before.filter(
    page => !after.some(({ path }) => path === page.path),
  );
  return (
    <>
      {after.map(page => {
        const livePage = before.find(({ path }) => path === page.path);
        return (
          <View key={page.path} className="gap-1">
            <Text variant="label">
              {joinDetails(
                getPageTitle(page),
                livePage ? 'Changed page' : 'New page',
              )}
            </Text>
            {page.description !== (livePage?.description ?? '') && (
              <Text variant="small">
                Description: {page.description || 'none'}
              </Text>
            )}
            <BlockChanges
              label="Content"
              before={livePage?.blocks}
              after={page.blocks}
            />
          </View>
        );
      })}
      {removedPages.map(page => (
        <Text key={page.path} variant="label" tone="danger-ink">
          {joinDetails(getPageTitle(page), 'Removed page')}
        </Text>
      ))}
    </>
  );
}
