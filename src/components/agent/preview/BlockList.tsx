import { View } from 'react-native';
import {
  CONTENT_BLOCK_DEFINITIONS,
  TextInserterContext,
  type BlockDefinition,
  type TypedBlock,
} from '../../blocks';
import { MERGE_TAG_INSERTER } from '../../campaigns/editor/CampaignFormFields';
import { Text } from '../../ui';

const DEFINITIONS: Record<string, BlockDefinition> = CONTENT_BLOCK_DEFINITIONS;

const LINK_PATTERN = /(?:https?:\/\/|mailto:|tel:)[^\s")\\]+/gi;

/** A link's label hides its target, which the approver must see. */
function listLinkTargets(blocks: TypedBlock[]): string[] {
  return [...new Set(JSON.stringify(blocks).match(LINK_PATTERN))];
}

export function BlockList({
  label,
  blocks,
}: {
  label: string;
  blocks: TypedBlock[];
}) {
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View className="gap-3 rounded-lg border border-line bg-page p-3">
        {blocks.length === 0 && <Text tone="muted">Empty</Text>}
        <TextInserterContext value={MERGE_TAG_INSERTER}>
          {blocks.map((block, index) => (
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
