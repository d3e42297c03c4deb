import type { ContentBlock } from '@worksprig/core/blocks';
import type { StarterLayout } from '@worksprig/core/campaigns';
import { View } from 'react-native';
import { FileImage, Icon, Text, Touchable } from '../ui';

interface StarterLayoutCardProps extends StarterLayout {
  isDisabled: boolean;
  onPress(): void;
}

function BlockThumbnail({ block }: { block: ContentBlock }) {
  switch (block.type) {
    case 'heading':
      return <View className="h-2.5 w-3/4 rounded-full bg-secondary" />;
    case 'text':
      return (
        <View className="gap-1">
          {block.text.split(/\n+/).map((_line, index) => (
            <View
              key={index}
              className={`h-1.5 rounded-full bg-outline ${index % 2 === 0 ? 'w-2/3' : 'w-full'}`}
            />
          ))}
        </View>
      );
    case 'image':
      return block.fileId ? (
        <FileImage
          fileId={block.fileId}
          label=""
          width={320}
          className="h-14"
        />
      ) : (
        <View className="h-14 items-center justify-center rounded-lg bg-action-tint">
          <Icon name="image-outline" tone="action" />
        </View>
      );
    case 'button':
      return <View className="h-4 w-14 rounded bg-action" />;
    case 'divider':
      return <View className="h-px bg-outline" />;
  }
}

export function StarterLayoutCard({
  name,
  description,
  blocks,
  isDisabled,
  onPress,
}: StarterLayoutCardProps) {
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      className="grow gap-0.5 rounded-xl border border-line bg-surface p-3"
    >
      <View className="mb-2 h-40 gap-2 overflow-hidden rounded-lg border border-line bg-page p-3">
        {blocks.map((block, index) => (
          <BlockThumbnail key={index} block={block} />
        ))}
      </View>
      <Text variant="label">{name}</Text>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </Touchable>
  );
}
