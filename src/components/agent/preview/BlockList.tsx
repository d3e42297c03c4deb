import type { SiteBlock } from '@worksprig/core/blocks';
import { View } from 'react-native';
import { TextInserterContext, type BlockDefinition } from '../../blocks';
import { SITE_BLOCK_DEFINITIONS } from '../../blocks/siteBlockDefinitions';
import { MERGE_TAG_INSERTER } from '../../campaigns/editor/CampaignFormFields';
import { Text } from '../../ui';

// A campaign's blocks are a subset of a site's.
const DEFINITIONS: Record<string, BlockDefinition> = SITE_BLOCK_DEFINITIONS;
const LINK_PATTERN = /(?:https?:\/\/|mailto:|tel:)[^\s")\\]+/gi;

/** A link's label hides its target, which the approver must see. */
function listLinkTargets(blocks: SiteBlock[]): string[] {
  return [...new Set(JSON.stringify(blocks).match(LINK_PATTERN))];
}

/** The editor's summary of a compound block omits some of its text, so it is split into simple blocks. */
function expandBlock(block: SiteBlock): SiteBlock[] {
  switch (block.type) {
    case 'hero':
      return [
        { type: 'heading', text: block.heading },
        { type: 'text', text: block.text },
        ...(block.fileId ? [{ ...block, type: 'image' as const }] : []),
        ...(block.label ? [{ ...block, type: 'button' as const }] : []),
      ];
    case 'cards':
      return block.cards.map(({ title, text }) => ({
        type: 'text',
        text: `**${title}**\n${text}`,
      }));
    case 'enquiry':
      return [block, { type: 'text', text: block.text }];
    default:
      return [block];
  }
}

export function BlockList({
  label,
  blocks,
}: {
  label: string;
  blocks: SiteBlock[];
}) {
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View className="gap-3 rounded-lg border border-line bg-page p-3">
        {blocks.length === 0 && <Text tone="muted">Empty</Text>}
        <TextInserterContext value={MERGE_TAG_INSERTER}>
          {blocks.flatMap(expandBlock).map((block, index) => (
            <View key={index}>
              {DEFINITIONS[block.type]?.renderSummary(block)}
            </View>
          ))}
        </TextInserterContext>
      </View>
      {listLinkTargets(blocks).map(url => (
        <Text key={url} selectable variant="caption" tone="muted">
          Links to {url}
        </Text>
      ))}
    </View>
  );
}
