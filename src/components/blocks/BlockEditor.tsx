import { View } from 'react-native';
import { useBlockList } from '../../hooks/blocks/useBlockList';
import { FieldFrame, Pill, Text, type FieldProps } from '../ui';
import { BlockCard } from './BlockCard';
import type {
  BlockDefinition,
  BlockDefinitions,
  TypedBlock,
} from './blockDefinition';

interface BlockEditorProps<Block extends TypedBlock> extends FieldProps {
  definitions: BlockDefinitions<Block>;
  maxBlockCount: number;
}

/** Edits the list of blocks in the field `name` of the surrounding form. */
export function BlockEditor<Block extends TypedBlock>({
  name,
  label,
  hint,
  definitions,
  maxBlockCount,
}: BlockEditorProps<Block>) {
  const list = useBlockList(name);
  const blockCount = list.entries.length;
  const isFull = blockCount >= maxBlockCount;

  return (
    <FieldFrame label={label} hint={hint} error={list.error}>
      <View className="gap-3">
        {list.entries.map(({ key, block }, index) => (
          <BlockCard
            key={key}
            block={block}
            path={`${name}.${index}`}
            definition={definitions[block.type as Block['type']]}
            isExpanded={key === list.expandedKey}
            onExpandedChange={isExpanded =>
              list.setExpandedKey(isExpanded ? key : undefined)
            }
            canMoveUp={index > 0}
            canMoveDown={index < blockCount - 1}
            canDuplicate={!isFull}
            onMove={offset => list.moveBlock(index, index + offset)}
            onDuplicate={() => list.insertBlock(index + 1, block)}
            onRemove={() => list.removeBlock(index)}
          />
        ))}
        <View className="gap-2 rounded-xl border border-dashed border-outline p-3">
          <Text variant="overline" tone="secondary">
            {isFull
              ? `Limit of ${maxBlockCount} blocks reached`
              : 'Add a block'}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {Object.values<BlockDefinition>(definitions).map(definition => (
              <Pill
                key={definition.label}
                label={definition.label}
                accessibilityLabel={`Add ${definition.label.toLowerCase()}`}
                icon={definition.icon}
                isDisabled={isFull}
                onPress={() =>
                  list.insertBlock(blockCount, definition.createBlock())
                }
              />
            ))}
          </View>
        </View>
      </View>
    </FieldFrame>
  );
}
